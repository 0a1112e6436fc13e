/**
 * For every aggregation with `$group`, and for `countDocuments`, which the driver sends as one. The
 * groups fit in memory, and `$group` costs several times as much when it may spill to disk.
 */
export const GROUP_OPTIONS = { allowDiskUse: false };
