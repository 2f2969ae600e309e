import { buildMosaic, type GridArea, type LeadPosition } from './mosaic';

export const POSTER_STYLES = ['paper', 'night', 'accent'] as const;
export type PosterStyle = (typeof POSTER_STYLES)[number];

export const POSTER_SHAPES = ['post', 'story'] as const;
export type PosterShape = (typeof POSTER_SHAPES)[number];

/** The layout size in points, 4:5 or 9:16. It is scaled to fit the screen and to the file's size. */
export const POSTER_SIZES = {
  post: { width: 360, height: 450 },
  story: { width: 360, height: 640 },
} as const;

const FILE_PIXELS_PER_POINT = 3;
const TITLE_HEIGHT = 56;
const FOOTER_HEIGHT = 40;

/** A dense grid narrows its gaps to this fraction of a column. */
const MAX_GAP_FRACTION = 0.06;

interface PosterTemplate {
  leadPosition: LeadPosition;
  titlePosition: 'top' | 'belowLead' | 'overLead';
  /** The space between the photos and the poster's edges. */
  margin: number;
  gap: number;
}

const TEMPLATES: Record<PosterStyle, Record<PosterShape, PosterTemplate>> = {
  paper: {
    post: { leadPosition: 'corner', titlePosition: 'top', margin: 20, gap: 4 },
    story: { leadPosition: 'banner', titlePosition: 'belowLead', margin: 20, gap: 4 },
  },
  night: {
    post: { leadPosition: 'banner', titlePosition: 'overLead', margin: 0, gap: 2 },
    story: { leadPosition: 'banner', titlePosition: 'overLead', margin: 0, gap: 2 },
  },
  accent: {
    post: { leadPosition: 'center', titlePosition: 'top', margin: 18, gap: 6 },
    story: { leadPosition: 'center', titlePosition: 'top', margin: 18, gap: 6 },
  },
};

const MAX_CORNER_RADII: Record<PosterStyle, number> = { paper: 8, night: 0, accent: 20 };

/** The corner radius of a small tile, as a fraction of its shorter side. */
const CORNER_FRACTIONS: Record<PosterStyle, number> = { paper: 0.08, night: 0, accent: 0.2 };

/** A rectangle in the poster's points. */
export interface TileFrame {
  left: number;
  top: number;
  width: number;
  height: number;
  borderRadius: number;
}

/** A full-width strip of the poster. */
interface TextFrame {
  top: number;
  height: number;
}

export interface PosterLayout {
  /** The lead's frame, then the others in reading order. */
  tileFrames: TileFrame[];
  titleFrame: TextFrame;
  footerFrame: TextFrame;
  isTitleOverLead: boolean;
}

export function getPosterFileSize(shape: PosterShape): { widthPx: number; heightPx: number } {
  const { width, height } = POSTER_SIZES[shape];
  return { widthPx: width * FILE_PIXELS_PER_POINT, heightPx: height * FILE_PIXELS_PER_POINT };
}

/** Positions `entryCount` photos, which must be at least 1, so that they fill the poster. */
export function buildPosterLayout(
  posterStyle: PosterStyle,
  shape: PosterShape,
  entryCount: number,
): PosterLayout {
  const size = POSTER_SIZES[shape];
  const { leadPosition, titlePosition, margin, gap: maxGap } = TEMPLATES[posterStyle][shape];
  const footerTop = size.height - FOOTER_HEIGHT;
  const mosaicTop = titlePosition === 'top' ? margin / 2 + TITLE_HEIGHT : margin;
  const tileOffset = titlePosition === 'belowLead' ? TITLE_HEIGHT : 0;
  const mosaicWidth = size.width - 2 * margin;
  const mosaicHeight = footerTop - mosaicTop - tileOffset;
  const { columnCount, rowCount, lead, tiles } = buildMosaic({
    tileCount: entryCount - 1,
    aspectRatio: mosaicWidth / mosaicHeight,
    leadPosition,
  });
  const gap = roundToFilePixel(Math.min(maxGap, (mosaicWidth / columnCount) * MAX_GAP_FRACTION));
  const columnWidth = (mosaicWidth + gap) / columnCount;
  const rowHeight = (mosaicHeight + gap) / rowCount;

  function getTileFrame({ column, row, columnSpan, rowSpan }: GridArea, offset: number): TileFrame {
    const left = roundToFilePixel(column * columnWidth);
    const top = roundToFilePixel(row * rowHeight);
    const width = roundToFilePixel((column + columnSpan) * columnWidth) - left - gap;
    const height = roundToFilePixel((row + rowSpan) * rowHeight) - top - gap;
    const borderRadius = Math.min(
      Math.min(width, height) * CORNER_FRACTIONS[posterStyle],
      MAX_CORNER_RADII[posterStyle],
    );
    return { left: margin + left, top: mosaicTop + offset + top, width, height, borderRadius };
  }

  const leadFrame = getTileFrame(lead, 0);
  const leadBottom = leadFrame.top + leadFrame.height;
  const titleTops = {
    top: mosaicTop - TITLE_HEIGHT,
    belowLead: leadBottom + gap,
    overLead: leadBottom - TITLE_HEIGHT,
  };
  return {
    tileFrames: [leadFrame, ...tiles.map(tile => getTileFrame(tile, tileOffset))],
    titleFrame: { top: titleTops[titlePosition], height: TITLE_HEIGHT },
    footerFrame: { top: footerTop, height: FOOTER_HEIGHT },
    isTitleOverLead: titlePosition === 'overLead',
  };
}

/** Aligns an edge with the file's pixels, so that all gaps have the same width. */
function roundToFilePixel(points: number): number {
  return Math.round(points * FILE_PIXELS_PER_POINT) / FILE_PIXELS_PER_POINT;
}
