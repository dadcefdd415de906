import Pdf from "react-native-pdf";

/** `uri` is a local file. */
export default function PdfView({ uri, onError, style }) {
  // The library's default, `trustAllCerts`, turns off certificate checks.
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={style} />;
}
