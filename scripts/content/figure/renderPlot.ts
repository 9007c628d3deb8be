import type { Config, TopLevelSpec } from 'vega-lite';
import { ContentError, getErrorMessage } from '../errors';

const LABELS = { labelFontSize: 12, titleFontSize: 13, titleFontWeight: 'normal' } as const;
const PLOT_CONFIG: Config = {
  aria: false,
  axis: { ...LABELS, gridColor: '#E5E5EA' },
  legend: { ...LABELS, orient: 'bottom' },
  mark: { color: '#0062CC' },
  range: { category: ['#0062CC', '#C4271E', '#1E7B34', '#C96A00', '#5F6372'] },
  locale: { number: { decimal: ',', thousands: '\u00A0', grouping: [3], currency: ['', ' €'] } },
};

/** Renders a Vega-Lite spec with inline data to SVG of a phone's width. */
export async function renderPlot(specJson: string): Promise<string> {
  const [{ parse, View }, { compile }] = await Promise.all([import('vega'), import('vega-lite')]);
  try {
    const size = { width: 310, height: 230, autosize: 'fit' };
    const spec = { ...size, ...JSON.parse(specJson) } as TopLevelSpec;
    const view = new View(parse(compile(spec, { config: PLOT_CONFIG }).spec), { renderer: 'none' });
    const svg = await view.toSVG();
    return svg
      .replace(/<path [^>]*display="none"\/>/g, '')
      .replace(/ (class|role|aria-[a-z]+|pointer-events|font-family|xmlns:xlink)="[^"]*"/g, '');
  } catch (error) {
    throw new ContentError(`invalid Vega-Lite spec: ${getErrorMessage(error)}`);
  }
}
