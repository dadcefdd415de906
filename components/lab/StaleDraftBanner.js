import { isDraftStale } from "../../domain/results/resultDraft";
import Banner from "../ui/Banner";

export default function StaleDraftBanner({ draft, order }) {
  if (!isDraftStale(draft, order)) {
    return null;
  }
  return (
    <Banner
      title={`${order.reports.at(-1).postedByName} posted a report after you started`}
      message="Your entries are unchanged. Posting them will amend that report."
    />
  );
}
