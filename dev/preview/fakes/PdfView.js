import { useEffect, useEffectEvent, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useServices } from "../../../context/ServicesContext";
import { renderPdfPages } from "./renderPdfPages";

export default function PdfView({ uri, onError, style }) {
  const { files } = useServices();
  const pagesRef = useRef(null);
  const [isLoading, setIsLoading] = useState(true);
  const handleError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    files
      .readBytes(uri)
      .then(renderPdfPages)
      .then((canvases) => pagesRef.current?.replaceChildren(...canvases))
      .catch((error) => handleError(error))
      .finally(() => setIsLoading(false));
  }, [files, uri]);

  return (
    <ScrollView testID="pdf-view" aria-busy={isLoading} style={style}>
      <div ref={pagesRef} style={{ display: "grid", gap: 10 }} />
    </ScrollView>
  );
}
