import type { PDFOperatorList, PDFPageProxy } from 'pdfjs-dist/types/src/display/api';

import type { SizePt } from '@/bridge/engine/pdfOperations';

import { OPS, Util } from '../reader/pdfJs';

type Matrix = number[];

interface GraphicsState {
  matrix: Matrix;
  /** The matrix at the start of the current page or form, to which patterns are relative. */
  baseMatrix: Matrix;
}

// pdf.js declares operator arguments and matrices as `any`.
function multiplyMatrices(matrix: Matrix, operand: unknown): Matrix {
  return operand ? (Util.transform(matrix, operand) as Matrix) : matrix;
}

function createState(matrix: Matrix): GraphicsState {
  return { matrix, baseMatrix: matrix };
}

function* listPlacements(
  { fnArray, argsArray }: PDFOperatorList,
  initialMatrix: Matrix,
): Generator<{ imageId: string; matrix: Matrix }> {
  const stack: GraphicsState[] = [];
  let state = createState(initialMatrix);

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index] as unknown[];
    switch (operator) {
      case OPS.save:
        stack.push(state);
        break;
      case OPS.transform:
        state = { ...state, matrix: multiplyMatrices(state.matrix, operands) };
        break;
      case OPS.paintFormXObjectBegin:
        stack.push(state);
        state = createState(multiplyMatrices(state.matrix, operands[0]));
        break;
      case OPS.beginAnnotation: {
        const [, , placementMatrix, appearanceMatrix] = operands;
        const matrix = multiplyMatrices(initialMatrix, placementMatrix);
        state = createState(multiplyMatrices(matrix, appearanceMatrix));
        break;
      }
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = stack.pop() ?? state;
        break;
      case OPS.setFillColorN: {
        const [patternType, , operatorList, patternMatrix] = operands;
        if (patternType !== 'TilingPattern') break;
        const matrix = multiplyMatrices(state.baseMatrix, patternMatrix);
        yield* listPlacements(operatorList as PDFOperatorList, matrix);
        break;
      }
      case OPS.paintImageXObject:
        yield { imageId: String(operands[0]), matrix: state.matrix };
    }
  }
}

/** Returns the largest size at which the page paints each image, by its pdf.js object id. */
export async function measureImages(page: PDFPageProxy): Promise<Map<string, SizePt>> {
  const pageMatrix = [page.userUnit, 0, 0, page.userUnit, 0, 0];
  const sizes = new Map<string, SizePt>();
  for (const { imageId, matrix } of listPlacements(await page.getOperatorList(), pageMatrix)) {
    const [a = 0, b = 0, c = 0, d = 0] = matrix;
    const { widthPt = 0, heightPt = 0 } = sizes.get(imageId) ?? {};
    sizes.set(imageId, {
      widthPt: Math.max(widthPt, Math.hypot(a, b)),
      heightPt: Math.max(heightPt, Math.hypot(c, d)),
    });
  }
  return sizes;
}
