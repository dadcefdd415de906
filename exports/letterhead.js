import { format } from "date-fns/format";

import { formatAddressInline } from "../domain/orders/shippingLabel";
import { buildBrandMarkSvg } from "../utils/brandMark";
import { formatDate, formatDateTime, joinParts } from "../utils/format";

const BRAND_COLOR = "#12233F";

/** Styles that the chain of custody and the inspection report share. */
export const LETTERHEAD_STYLES = `
  body { color: #111827; font-size: 10px; line-height: 13px; }
  .muted { color: #566173; }
  .alert { color: #B91C1C; font-weight: 700; }
  .caption {
    color: #566173; font-size: 8px; font-weight: 700; letter-spacing: 0.07em;
    text-transform: uppercase;
  }
  .letterhead {
    display: flex; align-items: center; gap: 10px; padding-bottom: 10px;
    border-bottom: 2px solid ${BRAND_COLOR};
  }
  .letterhead > svg, .reference { flex: none; }
  .letterhead strong { display: block; color: ${BRAND_COLOR}; font-size: 15px; line-height: 19px; }
  .firm { flex: 1; min-width: 0; }
  .reference { width: 220px; text-align: right; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 4px 5px; text-align: left; vertical-align: top; }
  thead th { background: ${BRAND_COLOR}; color: #FFFFFF; font-size: 9px; vertical-align: bottom; }
  tbody tr { border-bottom: 1px solid #D5DAE2; }
  tr { page-break-inside: avoid; }
`;

/** Takes the values of `describeLetterhead`, plus `documentName` and `documentReference`. */
export const LETTERHEAD_TEMPLATE = `
<header class="letterhead">
  {{{brandMarkSvg}}}
  <div class="firm">
    <strong>{{organizationName}}</strong>
    <p class="muted">{{organizationContact}}</p>
  </div>
  <div class="reference">
    <strong>{{documentName}}</strong>
    <p>{{documentReference}}</p>
  </div>
</header>`;

export function describeLetterhead({ name, address, contactPhone, contactEmail }) {
  return {
    brandMarkSvg: buildBrandMarkSvg({ size: 34, color: BRAND_COLOR }),
    organizationName: name,
    organizationContact: joinParts([formatAddressInline(address), contactPhone, contactEmail]),
  };
}

/** "Jan 8, 2027, 10:42 AM (UTC-05:00)": a document is read in other time zones. */
export function formatZonedDateTime(time) {
  return `${formatDateTime(time)} (UTC${format(new Date(time), "xxx")})`;
}

export function formatLicense({ kind, number, issuer, expiresOn }) {
  return `${kind} no. ${number}, ${issuer}, expires ${formatDate(expiresOn)}`;
}
