import type * as Unpdf from 'unpdf';

// unpdf imports PDF.js as an ES module, which Jest's module loader cannot do, so Node's own loader loads it.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`);

/** `x` is the left edge and `y` the baseline, in points from the top left corner. */
interface PdfTextItem {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
}

interface PdfPage {
  width: number;
  height: number;
  /** All items in content order, separated by single spaces, so a wrapped sentence reads as one string. */
  text: string;
  items: PdfTextItem[];
}

interface PdfContent {
  pageCount: number;
  title: string;
  text: string;
  /** The items of all pages. */
  items: PdfTextItem[];
  pages: PdfPage[];
}

async function readPage(document: Awaited<ReturnType<typeof Unpdf.getDocumentProxy>>, index: number): Promise<PdfPage> {
  const page = await document.getPage(index + 1);
  const {width, height} = page.getViewport({scale: 1});
  const content = await page.getTextContent({disableNormalization: true});
  const items = Array.from(content.items).flatMap(item => {
    if (!('str' in item) || item.str.trim() === '') {
      return [];
    }
    const [fontSize, , , , x, y] = item.transform;
    return [{text: item.str, x, y: height - y, width: item.width, fontSize}];
  });
  return {width, height, text: items.map(item => item.text).join(' '), items};
}

/** Parses `bytes` with PDF.js. Rejects if they are not a valid PDF. */
export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const {getDocumentProxy, getMeta}: typeof Unpdf = requireWithNode('unpdf');
  // PDF.js takes ownership of the buffer, so it gets a copy.
  const document = await getDocumentProxy(new Uint8Array(bytes), {stopAtErrors: true});
  try {
    const pages = await Promise.all(Array.from({length: document.numPages}, (_, index) => readPage(document, index)));
    return {
      pageCount: pages.length,
      title: (await getMeta(document)).info.Title,
      text: pages.map(page => page.text).join(' '),
      items: pages.flatMap(page => page.items),
      pages,
    };
  } finally {
    await document.destroy();
  }
}
