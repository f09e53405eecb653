// pdfkit also accepts a parsed fontkit font, which @types/pdfkit does not declare.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(font: import("fontkit").Font): this;
  }
}
