import { PDFBool, PDFHexString, type PDFDict } from 'pdf-lib';

import {
  addMissingEntries,
  appendElements,
  getDict,
  getDictElements,
  getElements,
  getOrCreateDict,
  getValue,
  isTextObject,
  setValue,
} from '../objects/dictionaries';

/** The form's default appearance and alignment, which apply to fields that have none. */
const INHERITED_KEYS = ['DA', 'Q'];

function getFieldName(field: PDFDict): string {
  const name = getValue(field, 'T');
  return isTextObject(name) ? name.decodeText() : '';
}

/** Returns the topmost fields that have a name. A node without one adds nothing to full names. */
function listNamedFields(form: PDFDict): PDFDict[] {
  const fields = new Set(getDictElements(form, 'Fields'));
  for (const field of fields) {
    if (!getFieldName(field)) getDictElements(field, 'Kids').forEach((kid) => fields.add(kid));
  }
  return [...fields].filter(getFieldName);
}

/** Readers show one value for all fields of the same name. */
function renameCollidingFields(targetForm: PDFDict, sourceForm: PDFDict): void {
  const sourceFields = listNamedFields(sourceForm);
  const targetNames = new Set(listNamedFields(targetForm).map(getFieldName));
  const usedNames = new Set([...targetNames, ...sourceFields.map(getFieldName)]);
  for (const field of sourceFields) {
    const name = getFieldName(field);
    if (!targetNames.has(name)) continue;
    let suffix = 2;
    while (usedNames.has(`${name}_${suffix}`)) suffix += 1;
    setValue(field, 'T', PDFHexString.fromText(`${name}_${suffix}`));
  }
}

export function mergeForms(target: PDFDict, source: PDFDict): void {
  const sourceForm = getDict(source, 'AcroForm');
  const targetForm = sourceForm ? getOrCreateDict(target, 'AcroForm') : getDict(target, 'AcroForm');
  // A reader that supports XFA would show that form instead of the merged pages.
  if (targetForm) setValue(targetForm, 'XFA', undefined);
  if (!sourceForm || !targetForm) return;

  renameCollidingFields(targetForm, sourceForm);
  for (const field of getDictElements(sourceForm, 'Fields')) {
    for (const key of INHERITED_KEYS) {
      setValue(field, key, getValue(field, key) ?? getValue(sourceForm, key));
    }
  }
  for (const key of ['Fields', 'CO']) appendElements(targetForm, key, getElements(sourceForm, key));

  const targetFonts = getOrCreateDict(getOrCreateDict(targetForm, 'DR'), 'Font');
  addMissingEntries(targetFonts, getDict(getDict(sourceForm, 'DR'), 'Font'));
  if (getValue(sourceForm, 'NeedAppearances') === PDFBool.True) {
    setValue(targetForm, 'NeedAppearances', PDFBool.True);
  }
}
