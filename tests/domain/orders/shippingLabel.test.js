import { formatAddressInline } from "../../../domain/orders/shippingLabel";

test.each(["12 Alder St\nSalem, OR", "12 Alder St,\nSalem, OR", "12 Alder St, \n\n Salem, OR"])(
  "formatAddressInline joins the lines of %j with one comma",
  (address) => {
    expect(formatAddressInline(address)).toBe("12 Alder St, Salem, OR");
  },
);
