export const DEFAULT_COMPANION_ID = 'ply';

export const COMPANIONS = {
  ply: { name: 'Ply' },
  bunny: { name: 'Bunny' },
  winter: { name: 'Winter' },
  potto: { name: 'Potto' },
  mushi: { name: 'Mushi' },
  royal: { name: 'Royal' },
};

/** Returns the companion's name, or the default's for an unknown id. */
export const getCompanionName = companionId =>
  (COMPANIONS[companionId] ?? COMPANIONS[DEFAULT_COMPANION_ID]).name;
