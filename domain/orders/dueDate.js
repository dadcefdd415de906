import { addBusinessDays } from "date-fns/addBusinessDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isWeekend } from "date-fns/isWeekend";
import { nextMonday } from "date-fns/nextMonday";
import { parseISO } from "date-fns/parseISO";

import { formatCount, formatShortDate, getCalendarDate } from "../../utils/format";

const BUSINESS_DAYS_BY_TURNAROUND = { standard: 5, "3-day": 3, "24h": 1, "same-day": 0 };

/**
 * Returns the calendar date on which results are due, or null before receipt. Business days are
 * Monday to Friday; a weekend receipt counts from the following Monday.
 */
export function getDueDate(order) {
  if (!order.receivedAt) {
    return null;
  }
  const receivedDate = parseISO(order.receivedAt);
  const startDate = isWeekend(receivedDate) ? nextMonday(receivedDate) : receivedDate;
  return getCalendarDate(addBusinessDays(startDate, BUSINESS_DAYS_BY_TURNAROUND[order.turnaround]));
}

/**
 * Returns "due today", "due tomorrow", "due Jan 15" or "2 days overdue" while the lab holds the
 * samples, otherwise null.
 */
export function describeDueDate(order, now) {
  const isAtLab = order.status === "received" || order.status === "in_analysis";
  const dueDate = isAtLab ? getDueDate(order) : null;
  if (dueDate === null) {
    return null;
  }
  const dayCount = differenceInCalendarDays(parseISO(dueDate), now);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, "day")} overdue`;
  }
  if (dayCount === 0) {
    return "due today";
  }
  return dayCount === 1 ? "due tomorrow" : `due ${formatShortDate(dueDate, now)}`;
}
