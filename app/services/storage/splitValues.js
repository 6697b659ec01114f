/**
 * Android cannot read a storage row of over 2 MB, so a long value is stored as parts, and its own
 * row holds the JSON array of their keys. Values are base64, which never starts with a bracket.
 */

const MAX_ROW_LENGTH = 500_000;
const PART_SEPARATOR = '#';

/** Parts take new keys and are written first, so an interrupted write leaves the old value whole. */
export async function writeValues({ storage, crypto }, entries) {
  const partRows = [];

  function splitValue(key, value) {
    const partKeys = [];
    for (let offset = 0; offset < value.length; offset += MAX_ROW_LENGTH) {
      const partKey = key + PART_SEPARATOR + crypto.randomUUID();
      partKeys.push(partKey);
      partRows.push([partKey, value.slice(offset, offset + MAX_ROW_LENGTH)]);
    }
    return JSON.stringify(partKeys);
  }

  const rows = entries.map(([key, value]) => [
    key,
    value.length > MAX_ROW_LENGTH ? splitValue(key, value) : value,
  ]);
  if (partRows.length > 0) await storage.multiSet(partRows);
  if (rows.length > 0) await storage.multiSet(rows);
}

/** Returns the entries among storageKeys, and removes the parts that none of them refers to. */
export async function readValues({ storage }, storageKeys) {
  if (storageKeys.length === 0) return [];
  const rows = await storage.multiGet(storageKeys);
  const unusedParts = new Map(rows.filter(([key]) => key.includes(PART_SEPARATOR)));

  function takePart(partKey) {
    const part = unusedParts.get(partKey);
    unusedParts.delete(partKey);
    return part;
  }

  const entries = rows
    .filter(([key]) => !key.includes(PART_SEPARATOR))
    .map(([key, value]) => [
      key,
      value.startsWith('[') ? JSON.parse(value).map(takePart).join('') : value,
    ]);
  if (unusedParts.size > 0) await storage.multiRemove([...unusedParts.keys()]);
  return entries;
}
