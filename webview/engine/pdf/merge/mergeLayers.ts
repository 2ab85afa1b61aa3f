import type { PDFDict } from 'pdf-lib';

import {
  appendElements,
  getDict,
  getElements,
  getOrCreateDict,
  hasName,
} from '../objects/dictionaries';

const CONCATENATED_KEYS = ['Order', 'AS', 'RBGroups', 'Locked'];

/** Lists each layer of `source` as on or off, because the two base states may differ. */
export function mergeLayers(target: PDFDict, source: PDFDict): void {
  const sourceProperties = getDict(source, 'OCProperties');
  if (!sourceProperties) return;
  const sourceConfiguration = getDict(sourceProperties, 'D');
  const layers = getElements(sourceProperties, 'OCGs');

  const hiddenLayers = new Set(hasName(sourceConfiguration, 'BaseState', 'OFF') ? layers : []);
  for (const layer of getElements(sourceConfiguration, 'ON')) hiddenLayers.delete(layer);
  for (const layer of getElements(sourceConfiguration, 'OFF')) hiddenLayers.add(layer);
  const visibleLayers = layers.filter((layer) => !hiddenLayers.has(layer));

  const targetProperties = getOrCreateDict(target, 'OCProperties');
  const targetConfiguration = getOrCreateDict(targetProperties, 'D');
  appendElements(targetProperties, 'OCGs', layers);
  appendElements(targetConfiguration, 'ON', visibleLayers);
  appendElements(targetConfiguration, 'OFF', [...hiddenLayers]);
  for (const key of CONCATENATED_KEYS) {
    appendElements(targetConfiguration, key, getElements(sourceConfiguration, key));
  }
}
