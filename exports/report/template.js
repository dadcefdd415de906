import { LETTERHEAD_TEMPLATE } from "../letterhead";
import { REPORT_STYLES } from "./styles";

const TITLE = `
<section class="title">
  <div>
    <p class="caption">{{reportName}}</p>
    <h1>{{siteName}}</h1>
    <p class="muted">{{siteAddress}}</p>
    {{#clientName}}<p class="client">Prepared for <b>{{.}}</b></p>{{/clientName}}
  </div>
  {{#stageLabel}}<p class="stage">{{stageLabel}}</p>{{/stageLabel}}
</section>
<section class="columns key-facts">
  <div><p class="caption">Inspection date</p><p><b>{{inspectionDate}}</b></p></div>
  <div><p class="caption">Report date</p><p><b>{{reportDate}}</b></p></div>
  <div>
    <p class="caption">Inspector</p>
    <p><b>{{inspectorName}}</b></p>
    {{#licenses}}<p class="small">{{.}}</p>{{/licenses}}
  </div>
</section>
{{#notices.length}}
<section class="callout warning">{{#notices}}<p>{{.}}</p>{{/notices}}</section>
{{/notices.length}}`;

const ANSWERS = `
{{#factRows}}
<div class="columns">
  {{#facts}}
  <div class="fact">
    <p class="muted">{{label}}</p>
    <div><p>{{text}}</p>{{#note}}<p class="muted small">{{note}}</p>{{/note}}</div>
  </div>
  {{/facts}}
</div>
{{/factRows}}
{{#paragraphs}}
<div class="paragraph"><p class="muted">{{label}}</p><p class="multiline">{{text}}</p></div>
{{/paragraphs}}
{{#table}}
<table class="readings">
  <thead><tr>{{#columns}}<th>{{.}}</th>{{/columns}}</tr></thead>
  <tbody>{{#rows}}<tr>{{#cells}}<td>{{.}}</td>{{/cells}}</tr>{{/rows}}</tbody>
</table>
{{/table}}`;

const SUMMARY = `
<h2>Summary</h2>
{{#summary}}<p class="callout summary {{tone}}">{{text}}</p>{{/summary}}
<div class="scope">
  <p>{{scopeText}}</p>
  {{#highlights.length}}<ul>{{#highlights}}<li>{{.}}</li>{{/highlights}}</ul>{{/highlights.length}}
</div>
{{#conclusions}}${ANSWERS}{{/conclusions}}`;

const OBSERVATIONS = `
<h2>Field observations</h2>
{{#observations}}
<section{{^table}} class="unbroken"{{/table}}><h3>{{title}}</h3>${ANSWERS}</section>
{{/observations}}`;

const AREAS = `
<h2>Homogeneous areas</h2>
<table>
  <thead>
    <tr>
      <th style="width: 56px">Area</th>
      <th>Material and locations</th>
      <th style="width: 130px">Class and condition</th>
      <th style="width: 90px">Quantity</th>
      <th style="width: 180px">Determination (40 CFR 763.87)</th>
    </tr>
  </thead>
  <tbody>
    {{#areas}}
    <tr>
      <td><b>{{area.code}}</b></td>
      <td><p>{{area.description}}</p><p class="muted">{{area.locations}}</p></td>
      <td><p>{{classText}}</p><p class="muted">{{conditionText}}</p></td>
      <td><p>{{quantityText}}</p><p class="muted">{{progressText}}</p></td>
      <td>
        <p class="tag {{tone}}">{{label}}</p>
        {{#detections}}<p class="small">{{.}}</p>{{/detections}}
        <p class="muted small">{{note}}</p>
      </td>
    </tr>
    {{/areas}}
  </tbody>
</table>`;

const SAMPLES = `
<h2>Samples and results</h2>
<table>
  <thead>
    <tr>
      <th style="width: 110px">Sample</th>
      <th style="width: 165px">Location</th>
      <th>Result</th>
      {{#hasLimits}}<th style="width: 128px">Reference limit</th>{{/hasLimits}}
      <th style="width: 138px">Outcome</th>
    </tr>
  </thead>
  <tbody>
    {{#sampleRows}}
    <tr>
      <td>
        <p><b>{{sampleCode}}</b></p>
        <p class="muted">{{typeText}}</p>
        <p class="muted small">{{pumpRunText}}</p>
      </td>
      <td><p>{{location}}</p><p class="muted">{{description}}</p></td>
      <td>
        {{#resultLines}}<p><b>{{.}}</b></p>{{/resultLines}}
        <p class="muted">{{analysisName}}</p>
        {{#cautions}}<p class="caution">{{.}}</p>{{/cautions}}
        {{#comment}}<p class="muted multiline">Lab comment: {{comment}}</p>{{/comment}}
      </td>
      {{#hasLimits}}
      <td>{{#limit}}<p>{{text}}</p><p class="muted">{{citation}}</p>{{/limit}}{{^limit}}—{{/limit}}</td>
      {{/hasLimits}}
      <td><span class="tag {{tone}}">{{outcomeLabel}}</span> <sup>{{footnoteNumber}}</sup></td>
    </tr>
    {{/sampleRows}}
  </tbody>
</table>
{{#footnotes.length}}<ol class="muted small">{{#footnotes}}<li>{{.}}</li>{{/footnotes}}</ol>{{/footnotes.length}}`;

const SPORE_CHART = `
<h2>Indoor and outdoor spore counts</h2>
<p class="bar muted" style="page-break-after: avoid">
  <i class="indoor"></i>Indoor <i class="outdoor"></i>{{outdoorLegend}} · {{unit}}, one scale for all samples
</p>
{{#traps}}
<section class="unbroken">
  <h3>{{title}}</h3>
  {{^taxa}}<p>{{resultText}}</p>{{/taxa}}
  <table class="chart">
    {{#taxa}}
    <tr>
      <td style="width: 160px">{{taxon}}</td>
      <td>
        {{#indoor}}<p class="bar"><i class="indoor" style="width: calc({{fraction}} * 88%)"></i><b>{{text}}</b></p>{{/indoor}}
        {{#outdoor}}<p class="bar muted"><i class="outdoor" style="width: calc({{fraction}} * 88%)"></i>{{text}}</p>{{/outdoor}}
      </td>
    </tr>
    {{/taxa}}
  </table>
</section>
{{/traps}}`;

const ORDERS = `
<section>
  <h2>Laboratory orders</h2>
  <table>
    <thead>
      <tr>
        <th style="width: 130px">Order</th>
        <th>Laboratory</th>
        <th style="width: 70px">Samples</th>
        <th style="width: 100px">Received</th>
        <th style="width: 170px">Lab report</th>
      </tr>
    </thead>
    <tbody>
      {{#orders}}
      <tr>
        <td><b>{{number}}</b></td>
        <td><p>{{labName}}</p><p class="muted">{{labAddress}}</p></td>
        <td>{{sampleCount}}</td>
        <td>{{receivedText}}</td>
        <td><p>{{reportText}}</p><p class="muted">{{amendmentText}}</p></td>
      </tr>
      {{/orders}}
    </tbody>
  </table>
</section>`;

const CLOSING = `
<section>
  <h2>Limitations and signature</h2>
  <p>
    This report describes the accessible areas of the site on the inspection date.
    {{#sampleRows.length}}Results apply only to the samples analyzed.{{/sampleRows.length}}
    {{#hasLimits}}Reference limits are federal; state and local rules can be stricter.{{/hasLimits}}
  </p>
  <div class="columns">
    <div class="signature-line"><p><b>{{inspectorName}}</b></p><p class="muted">{{organizationName}}</p></div>
    <p class="signature-line muted">Date</p>
  </div>
</section>`;

const PHOTOS = `
<h2>Photographs</h2>
{{#photoRows}}
<div class="columns photos">
  {{#figures}}
  <figure>
    <div class="frame">
      {{#imageBase64}}<img alt="Photo {{number}}" src="data:image/jpeg;base64,{{{.}}}">{{/imageBase64}}
      {{^imageBase64}}<p class="muted"><b>Photo missing</b><br>It was not available when this report was made.</p>{{/imageBase64}}
    </div>
    <figcaption><p><b>Photo {{number}}.</b> {{caption}}</p><p class="muted small">{{detail}}</p></figcaption>
  </figure>
  {{/figures}}
</div>
{{/photoRows}}`;

const BODY = `
${LETTERHEAD_TEMPLATE}
${TITLE}
${SUMMARY}
{{#observations.length}}${OBSERVATIONS}{{/observations.length}}
{{#areas.length}}${AREAS}{{/areas.length}}
{{#sampleRows.length}}${SAMPLES}{{/sampleRows.length}}
{{#sporeChart}}${SPORE_CHART}{{/sporeChart}}
<div class="unbroken">{{#orders.length}}${ORDERS}{{/orders.length}}${CLOSING}</div>
{{#photoRows.length}}${PHOTOS}{{/photoRows.length}}`;

export const REPORT_PARTIALS = { styles: REPORT_STYLES, body: BODY };
