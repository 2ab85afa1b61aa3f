// Reanimated 4 defaults to mass 4, which would make these damping values oscillate.
export const springs = {
  press: { damping: 18, stiffness: 320, mass: 1 },
  move: { damping: 22, stiffness: 220, mass: 1 },
} as const;

export const durationsMs = {
  fade: 150,
  resize: 200,
  sheetOpen: 260,
  sheetClose: 200,
  progress: 400,
} as const;
