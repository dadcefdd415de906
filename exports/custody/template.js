import { LETTERHEAD_STYLES, LETTERHEAD_TEMPLATE } from "../letterhead";

// paginate.js estimates heights from these sizes.
const STYLES = `
  ${LETTERHEAD_STYLES}
  .page + .page { page-break-before: always; }
  .details { display: flex; margin-top: 10px; border: 1px solid #AEB7C4; }
  .boxes { flex: 1; min-width: 0; }
  .box-row { display: flex; }
  .box-row + .box-row { border-top: 1px solid #AEB7C4; }
  .box { flex: 1; min-width: 0; padding: 7px 10px; border-right: 1px solid #AEB7C4; }
  .code { flex: none; align-self: center; width: 116px; padding: 2px; }
  table { margin-top: 10px; }
  tbody tr:nth-child(even) { background: #F4F6F9; }
  td:nth-child(1) { color: #566173; }
  td:nth-child(2) > p:first-child { font-weight: 700; }
  .notes { margin-top: 12px; }
  .transfer {
    margin-top: 12px; border: solid #AEB7C4; border-width: 1px 0 1px 1px; page-break-inside: avoid;
  }
  .signature {
    display: flex; align-items: flex-end; height: 58px; margin-bottom: 5px; padding-bottom: 2px;
    border-bottom: 1px solid #111827;
  }
  .signature img { max-width: 100%; max-height: 54px; }
  .blank p { padding-top: 10px; border-bottom: 1px solid #AEB7C4; color: #566173; }
`;

const DETAILS = `
<section class="details">
  <div class="boxes">
    {{#detailRows}}
    <div class="box-row">
      {{#boxes}}
      <div class="box">
        <p class="caption">{{caption}}</p>
        <p{{#isAlert}} class="alert"{{/isAlert}}><b>{{name}}</b></p>
        {{#lines}}<p>{{.}}</p>{{/lines}}
      </div>
      {{/boxes}}
    </div>
    {{/detailRows}}
  </div>
  <div class="code">{{{qrCodeSvg}}}</div>
</section>`;

const SAMPLES = `
<table>
  <thead><tr>{{#columns}}<th style="width: {{width}}px">{{title}}</th>{{/columns}}</tr></thead>
  <tbody>
    {{#rows}}
    <tr>
      {{#cells}}
      <td>
        <p>{{text}}</p>
        {{#detail}}<p class="muted">{{detail}}</p>{{/detail}}
        {{#alert}}<p class="alert">{{alert}}</p>{{/alert}}
      </td>
      {{/cells}}
    </tr>
    {{/rows}}
  </tbody>
</table>`;

const TRANSFER = `
<section class="box-row transfer">
  {{#relinquishment}}
  <div class="box">
    <p class="caption">Relinquished by</p>
    <div class="signature">
      {{#signatureBase64}}<img alt="Signature" src="data:image/png;base64,{{{.}}}">{{/signatureBase64}}
      {{^signatureBase64}}<p class="alert">Signature image not available on this device</p>{{/signatureBase64}}
    </div>
    <p><b>{{name}}</b></p>
    {{#lines}}<p>{{.}}</p>{{/lines}}
  </div>
  {{/relinquishment}}
  {{#receipt}}
  <div class="box">
    <p class="caption">Received by</p>
    {{#isRecorded}}
    <div class="signature"><p class="muted">Recorded electronically by the laboratory</p></div>
    <p><b>{{name}}</b></p>
    {{#lines}}<p>{{.}}</p>{{/lines}}
    {{/isRecorded}}
    {{^isRecorded}}
    <div class="blank"><p>Signature</p><p>Name</p><p>Date and time</p><p>Condition on receipt</p></div>
    {{/isRecorded}}
  </div>
  {{/receipt}}
</section>`;

const BODY = `
{{#pages}}
<div class="page">
  ${LETTERHEAD_TEMPLATE}
  {{#hasDetails}}${DETAILS}{{/hasDetails}}
  {{#rows.length}}${SAMPLES}{{/rows.length}}
  {{#noteParagraphs.length}}
  <section class="notes">
    <p class="caption">Notes for the laboratory</p>
    {{#noteParagraphs}}<p>{{.}}</p>{{/noteParagraphs}}
  </section>
  {{/noteParagraphs.length}}
  {{#hasTransfer}}${TRANSFER}{{/hasTransfer}}
</div>
{{/pages}}`;

export const CUSTODY_PARTIALS = { styles: STYLES, body: BODY };
