import { LETTERHEAD_STYLES } from "../letterhead";

export const REPORT_STYLES = `
  ${LETTERHEAD_STYLES}
  @page {
    font: 8px Helvetica, Arial, Roboto, sans-serif; color: #566173;
    @bottom-left { content: "{{footerText}}"; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); }
  }
  body { counter-reset: section; font-size: 11px; line-height: 15px; }
  h1, h2, h3 { color: #12233F; page-break-after: avoid; }
  h1 { margin: 4px 0 2px; font-size: 26px; line-height: 31px; }
  h2 { margin: 24px 0 8px; font-size: 15px; line-height: 19px; counter-increment: section; }
  h2::before { content: counter(section); display: inline-block; width: 20px; color: #2563EB; }
  h3 { margin: 12px 0 4px; font-size: 12px; }
  table { font-size: 10px; line-height: 13px; }
  .title { display: flex; align-items: center; gap: 16px; margin: 26px 0 16px; font-size: 13px; }
  .title > div { flex: 1; min-width: 0; }
  .title .caption { color: #2563EB; font-size: 11px; }
  .client { margin-top: 6px; }
  .caution { color: #92400E; }
  .stage {
    padding: 6px 12px; border: 2px solid; border-radius: 4px; color: #92400E; font-weight: 700;
    letter-spacing: 0.1em; text-transform: uppercase;
  }
  .columns { display: flex; gap: 20px; page-break-inside: avoid; }
  .columns > * { width: 350px; min-width: 0; }
  .key-facts { padding: 10px 14px; border-radius: 4px; background: #F4F6F9; }
  .key-facts > * { flex: none; width: 110px; }
  .key-facts > :last-child { flex: 1; }
  .callout { margin-top: 8px; padding: 9px 14px; border-radius: 4px; page-break-inside: avoid; }
  .summary { margin-bottom: 8px; font-size: 13px; line-height: 17px; font-weight: 700; }
  .tag { display: inline-block; padding: 1px 6px; border-radius: 3px; font-weight: 700; }
  .danger { background: #FFEBEE; color: #B91C1C; }
  .warning { background: #FEF3C7; color: #92400E; }
  .success { background: #E8F5E9; color: #166534; }
  .info { background: #EFF6FF; color: #1D4ED8; }
  .neutral { background: #E9EDF2; color: #475569; }
  .scope { margin-bottom: 8px; }
  sup { line-height: 0; }
  ul, ol { margin-top: 6px; padding-left: 16px; }
  .fact { display: flex; gap: 10px; padding: 4px 0; border-top: 1px solid #E2E6EC; }
  .fact > * { flex: 1; min-width: 0; }
  .paragraph { padding: 4px 0; border-top: 1px solid #E2E6EC; }
  .small { font-size: 9px; line-height: 12px; }
  .readings { table-layout: auto; overflow-wrap: anywhere; }
  .readings th { overflow-wrap: normal; }
  .readings td { min-width: 56px; }
  .unbroken { page-break-inside: avoid; }
  .chart td { padding: 3px 5px; vertical-align: middle; }
  .bar { display: flex; align-items: center; gap: 5px; font-size: 9px; line-height: 11px; }
  .bar i { flex: none; width: 14px; height: 8px; }
  .indoor { background: #2563EB; }
  .outdoor { background: #AEB7C4; }
  .photos { margin-bottom: 12px; }
  .frame {
    display: flex; align-items: center; justify-content: center; height: 250px; margin-bottom: 4px;
    background: #F4F6F9; text-align: center;
  }
  .frame img { max-width: 100%; max-height: 100%; }
  .signature-line { margin-top: 48px; padding-top: 4px; border-top: 1px solid #111827; }
`;
