export const PAGE_LIMITS = { default: 20, max: 100 };
export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_FRAME_BYTES = 32 * 1024;
