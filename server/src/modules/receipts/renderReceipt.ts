import { buffer } from "node:stream/consumers";

import PdfDocument from "pdfkit";

import { BOLD_FONT, REGULAR_FONT, toPrintableText } from "./receiptFonts";

export interface ReceiptRow {
  label: string;
  /** Null omits the row. */
  value: string | null;
  isBold?: boolean;
}

export interface Receipt {
  title: string;
  disclaimer: string;
  sections: ReceiptRow[][];
  footer: string;
}

const COLORS = { brand: "#08786e", text: "#18181b", muted: "#66666f", divider: "#e4e4e7" };
const MARGIN = 56;
const LABEL_WIDTH = 210;

function drawRow(document: PDFKit.PDFDocument, { label, value, isBold }: ReceiptRow): void {
  if (value === null) return;
  document.font(isBold ? BOLD_FONT : REGULAR_FONT).fontSize(10);
  document
    .fillColor(isBold ? COLORS.text : COLORS.muted)
    .text(label, MARGIN)
    .moveUp();
  document
    .fillColor(COLORS.text)
    .text(toPrintableText(value), MARGIN + LABEL_WIDTH, document.y, { align: "right" });
  document.moveDown(0.4);
}

function drawDivider(document: PDFKit.PDFDocument): void {
  const { y } = document.moveDown(0.6);
  document
    .moveTo(MARGIN, y)
    .lineTo(document.page.width - MARGIN, y)
    .stroke(COLORS.divider)
    .moveDown();
}

export function renderReceipt({ title, disclaimer, sections, footer }: Receipt): Promise<Buffer> {
  const document = new PdfDocument({
    size: "A4",
    margin: MARGIN,
    info: { Title: title },
  });
  document.font(BOLD_FONT).fontSize(14).fillColor(COLORS.brand).text("Meu Mocho").moveDown(0.5);
  document.fontSize(20).fillColor(COLORS.text).text(title).moveDown(0.2);
  document.font(REGULAR_FONT).fontSize(10).text(disclaimer).moveDown(0.4);
  for (const rows of sections) {
    drawDivider(document);
    for (const row of rows) drawRow(document, row);
  }
  drawDivider(document);
  document.font(REGULAR_FONT).fontSize(9).fillColor(COLORS.muted).text(footer, MARGIN);
  document.end();
  return buffer(document);
}
