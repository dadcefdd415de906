import { useRef, useState } from "react";

import CustodyRow from "../../../components/orders/CustodyRow";
import LabelPreview from "../../../components/orders/LabelPreview";
import OrderActions from "../../../components/orders/OrderActions";
import OrderNotice from "../../../components/orders/OrderNotice";
import ActionSheet from "../../../components/ui/ActionSheet";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import ListCard from "../../../components/ui/ListCard";
import RecordFallbackScreen from "../../../components/ui/RecordFallbackScreen";
import Screen from "../../../components/ui/Screen";
import { isOrderActive } from "../../../domain/orders/status";
import { createLabelImage, createLabelPdf } from "../../../exports/documentFiles";
import { useExport } from "../../../hooks/useExport";
import { useOrder, useOrderCommand } from "../../../hooks/useOrders";

function LabelButtons({ order, labelRef }) {
  const { printExport } = useExport();
  const { shareExport, progress: shareProgress } = useExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createPdf = (context) => createLabelPdf(context, order);
  const createImage = (context) => createLabelImage(context, order, labelRef);

  return (
    <>
      <ButtonRow>
        <Button
          title="Share"
          icon="share-outline"
          variant="secondary"
          isLoading={shareProgress !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button title="Print" icon="print-outline" onPress={() => printExport(createPdf)} />
      </ButtonRow>
      <ActionSheet
        isVisible={isSheetOpen}
        title="Share the label"
        actions={[
          {
            title: "Share as PDF",
            icon: "document-outline",
            onPress: () => shareExport(createPdf),
          },
          {
            title: "Share as image",
            icon: "image-outline",
            onPress: () => shareExport(createImage),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function OrderLabel({ order }) {
  const labelRef = useRef(null);
  const { isRejected } = useOrderCommand(order);
  const isVoid = isRejected || !isOrderActive(order);
  const voidFooter = isRejected && <OrderActions order={order} />;

  return (
    <Screen
      title="Label"
      subtitle={order.number}
      footer={isVoid ? voidFooter : <LabelButtons order={order} labelRef={labelRef} />}
    >
      <OrderNotice order={order} />
      <LabelPreview ref={labelRef} order={order} isVoid={isVoid} />
      {!isVoid && (
        <ListCard>
          <CustodyRow order={order} />
        </ListCard>
      )}
    </Screen>
  );
}

export default function LabelScreen({ route }) {
  const { order, isLoading } = useOrder(route.params.orderId);
  return order ? (
    <OrderLabel order={order} />
  ) : (
    <RecordFallbackScreen noun="order" isLoading={isLoading} />
  );
}
