export const ORDER_STATUS_LABELS = {
  queued: "Queued",
  submitted: "Submitted",
  received: "Received",
  in_analysis: "In analysis",
  results_posted: "Results posted",
  cancelled: "Cancelled",
};

export const TURNAROUND_LABELS = {
  standard: "Standard",
  "3-day": "3-day",
  "24h": "24 h",
  "same-day": "Same day",
};

export const SAMPLE_CONDITION_LABELS = {
  damaged: "Damaged",
  not_received: "Not received",
};
