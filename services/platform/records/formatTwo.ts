// How the records of stored format 2 become those of format 3.

export function upgradeFromFormatTwo(key: string, data: unknown): unknown {
  if (key.startsWith('snapshot:') && data instanceof Object && 'order' in data)
    return { ...data, periodStart: data.order };
  if (!key.startsWith('cleanup:') || !(data instanceof Object && 'removedCount' in data))
    return data;
  const { removedCount, ...rest } = data;
  return {
    ...rest,
    action: 'delete',
    subject: null,
    doneBytes: 'freedBytes' in rest ? rest.freedBytes : 0,
    expirySeconds: null,
    receipt: null,
    doneCount: removedCount,
    alreadyGoneCount: null,
  };
}
