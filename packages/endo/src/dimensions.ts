import { dimensionsRoute, LIMITS, shorten, type DimensionDraft } from '@growth-journal/contract';
import type { Endo } from './endo';

export async function proposeDimensions(
  endo: Endo,
  qualityName: string,
): Promise<{ dimensions: DimensionDraft[]; demo: boolean }> {
  const exchange = await endo.beginExchange();
  const { reply, demo } = await endo.ask(dimensionsRoute, { name: exchange.hide(qualityName).text });
  const dimensions = reply.map(({ name, description }) => ({
    name: shorten(exchange.restore(name), LIMITS.name.max),
    description: shorten(exchange.restore(description), LIMITS.dimensionDescription),
  }));
  return { dimensions, demo };
}
