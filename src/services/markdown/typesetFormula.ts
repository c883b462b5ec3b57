import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { HTMLDocument } from 'mathjax-full/js/handlers/html/HTMLDocument.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

export interface TypesetFormula {
  /** An SVG document that draws in `currentColor`. */
  xml: string;
  widthEm: number;
  heightEm: number;
  /** The part of the height that lies below the baseline. */
  depthEm: number;
}

const MAX_TEX_LENGTH = 4000;
const MAX_SIZE_EM = 150;
const UNITS_PER_EM = 1000;
const RULE_WIDTH_UNITS = 70;
/** Even base TeX can emit `a` and `image` elements, through \mmlToken. */
const DRAWING_ELEMENTS = [
  'svg',
  'g',
  'path',
  'rect',
  'line',
  'polygon',
  'ellipse',
  'text',
];
const DRAWING_ATTRIBUTE =
  /^(d|[xy][12]?|[cr][xy]|width|height|points|transform|viewBox|fill|stroke|stroke-width|font-size)$/;

const adaptor = liteAdaptor();
const texInput = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'textmacros'],
  formatError(_input: unknown, error: Error) {
    throw error;
  },
});
const mathDocument = new HTMLDocument(adaptor.createDocument(), adaptor, {
  InputJax: texInput,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** MathJax crops a stretched glyph with a nested `svg`, whose position react-native-svg ignores. */
function replaceNestedSvg(svg: LiteElement): void {
  const viewBox: string = adaptor.getAttribute(svg, 'viewBox');
  const [x = 0, y = 0, width = 0, height = 0] = viewBox.split(' ').map(Number);
  const [left = 0, top = 0] = ['x', 'y'].map(name =>
    Number(adaptor.getAttribute(svg, name) ?? 0),
  );
  // Equal ids name equal rectangles, so formulas can share a page.
  const id = `clip${viewBox.replace(/[ .]/g, '_')}`;
  const clipPath = adaptor.node('clipPath', { id }, [
    adaptor.node('rect', { x, y, width, height }),
  ]);
  const content = adaptor.node('g', { 'clip-path': `url(#${id})` }, [
    ...svg.children,
  ] as LiteElement[]);
  const transform = `translate(${left - x},${top - y})`;
  adaptor.replace(
    adaptor.node('g', { transform }, [
      adaptor.node('defs', {}, [clipPath]),
      content,
    ]),
    svg,
  );
}

/** Leaves only what react-native-svg draws, and applies the rule width that MathJax keeps in a style sheet. */
function reduceToDrawing(element: LiteElement): void {
  if (!DRAWING_ELEMENTS.includes(element.kind)) {
    throw new Error(`Unsupported SVG element: kind=${element.kind}`);
  }
  if (
    adaptor.hasAttribute(element, 'data-line') ||
    adaptor.hasAttribute(element, 'data-frame')
  ) {
    adaptor.setAttributes(element, {
      'stroke-width': RULE_WIDTH_UNITS,
      fill: 'none',
    });
  }
  adaptor
    .allAttributes(element)
    .filter(({ name }) => !DRAWING_ATTRIBUTE.test(name))
    .forEach(({ name }) => adaptor.removeAttribute(element, name));
  element.children.forEach(
    child => 'children' in child && reduceToDrawing(child),
  );
}

function convertToSvg(tex: string, isDisplay: boolean): LiteElement {
  texInput.reset();
  // MathJax lays out an equation tag against the page width, which a drawing of fixed size lacks.
  const source = tex.replace(/\\tag\*?\{([^{}]*)\}/g, '\\qquad\\text{($1)}');
  const container = mathDocument.convert(source, {
    display: isDisplay,
  }) as LiteElement;
  const svg = adaptor.firstChild(container) as LiteElement;
  reduceToDrawing(svg);
  adaptor
    .tags(svg, 'svg')
    .filter(element => element !== svg)
    .forEach(replaceNestedSvg);
  adaptor.removeAttribute(svg, 'width');
  adaptor.removeAttribute(svg, 'height');
  return svg;
}

/** Null for TeX that is invalid, empty or too large to draw. */
export function typesetFormula(
  tex: string,
  isDisplay: boolean,
): TypesetFormula | null {
  if (tex.length > MAX_TEX_LENGTH) {
    return null;
  }
  try {
    const svg = convertToSvg(tex, isDisplay);
    const viewBox: string = adaptor.getAttribute(svg, 'viewBox');
    const [, topEm = 0, widthEm = 0, heightEm = 0] = viewBox
      .split(' ')
      .map(units => Number(units) / UNITS_PER_EM);
    const isDrawable = [widthEm, heightEm].every(
      sizeEm => sizeEm > 0.05 && sizeEm <= MAX_SIZE_EM,
    );
    return isDrawable
      ? {
          xml: adaptor.outerHTML(svg),
          widthEm,
          heightEm,
          depthEm: heightEm + topEm,
        }
      : null;
  } catch {
    return null;
  }
}
