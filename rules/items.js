/** Whoever receives an item pays: the responder to an offer, or the author of a request. */
export function getItemParties({ itemMode, authorId, reservedForId }) {
  return itemMode === 'offer'
    ? { receiverId: reservedForId, giverId: authorId }
    : { receiverId: authorId, giverId: reservedForId };
}
