import { describeShippingLabel } from "../domain/orders/shippingLabel";
import { buildBrandMarkSvg } from "../utils/brandMark";
import { buildQrCodeSvg, LABEL_PAGE, renderDocument } from "./html";

// Black on white only, because thermal label printers cannot print grey.
const STYLES = `
  body { padding: 10px 10px 0; color: #000; line-height: 1.25; }
  .label {
    display: flex; flex-direction: column; height: 554px; padding: 14px 16px 10px;
    border: 2px solid #000; border-radius: 8px; overflow: hidden;
  }
  .label > * { flex: none; }
  .caption { font-size: 11px; font-weight: 700; letter-spacing: 0.06em; }
  .from { display: flex; align-items: flex-start; gap: 10px; padding-bottom: 10px; font-size: 12px; }
  .sender { flex: 1; min-width: 0; }
  .rush { padding: 8px 10px; background: #000; color: #fff; font-size: 16px; font-weight: 700; }
  .to { padding: 10px 0; border: solid #000; border-width: 2px 0; font-size: 16px; }
  .to h1 { margin: 2px 0; font-size: 22px; line-height: 1.15; }
  .label > .code { flex: 1; display: flex; align-items: center; justify-content: center; min-height: 0; }
  .code svg { height: 100%; max-height: 250px; }
  .number { font-size: 24px; font-weight: 700; text-align: center; }
  .footer { display: flex; align-items: center; justify-content: space-between; margin-top: 6px; font-size: 17px; }
  .brand { display: flex; align-items: center; gap: 4px; font-size: 11px; font-weight: 700; }
  .compact .from { font-size: 9px; }
  .compact .rush { font-size: 12px; }
  .compact .to { font-size: 12px; }
  .compact .to h1 { font-size: 14px; }
`;

const BODY = `
<main class="label {{#isCompact}}compact{{/isCompact}}">
  <section class="from">
    <div class="sender">
      <p class="caption">FROM</p>
      <p>{{senderName}}</p>
      <p>{{senderAddress}}</p>
    </div>
    {{#rushText}}<p class="rush">{{rushText}}</p>{{/rushText}}
  </section>
  <section class="to">
    <p class="caption">SHIP TO</p>
    <h1>{{labName}}</h1>
    <p class="multiline">{{labAddress}}</p>
  </section>
  <div class="code">{{{qrCodeSvg}}}</div>
  <p class="number">{{orderNumber}}</p>
  <div class="footer">
    <p>{{sampleCountText}}</p>
    <div class="brand">{{{brandMarkSvg}}}Labbound</div>
  </div>
</main>`;

/** Resolves to the HTML of a 4 × 6 in shipping label whose QR code holds the order ID. */
export async function buildLabelHtml(order) {
  return renderDocument({
    title: `Label ${order.number}`,
    page: LABEL_PAGE,
    partials: { styles: STYLES, body: BODY },
    view: {
      ...describeShippingLabel(order),
      qrCodeSvg: await buildQrCodeSvg(order.id),
      brandMarkSvg: buildBrandMarkSvg({ size: 18, color: "#000" }),
    },
  });
}
