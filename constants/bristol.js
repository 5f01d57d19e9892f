export const BRISTOL_GROUPS = {
  hard: { label: 'Hard', meaning: 'Can point to constipation.' },
  ideal: { label: 'Ideal', meaning: 'In the ideal range.' },
  borderline: { label: 'Borderline', meaning: 'A little on the soft side.' },
  loose: { label: 'Loose', meaning: 'Can point to diarrhea.' },
};

export const BRISTOL_TYPES = [
  {
    value: 1,
    name: 'Hard lumps',
    group: 'hard',
    description: 'Small, separate pellets that take effort to pass.',
  },
  {
    value: 2,
    name: 'Lumpy sausage',
    group: 'hard',
    description: 'One firm piece, made of lumps pressed together.',
  },
  {
    value: 3,
    name: 'Cracked sausage',
    group: 'ideal',
    description: 'One well-formed piece with cracks across its surface.',
  },
  {
    value: 4,
    name: 'Smooth and soft',
    group: 'ideal',
    description: 'One long, even piece that passes easily.',
  },
  {
    value: 5,
    name: 'Soft blobs',
    group: 'borderline',
    description: 'Several soft pieces that each keep their shape.',
  },
  {
    value: 6,
    name: 'Mushy',
    group: 'loose',
    description: 'Ragged, fluffy pieces that barely hold together.',
  },
  {
    value: 7,
    name: 'Liquid',
    group: 'loose',
    description: 'Watery, with nothing solid in it.',
  },
];

export const getBristolType = value => BRISTOL_TYPES[value - 1];
