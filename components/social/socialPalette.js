export const cork = {
  frame: '#9C6B3F',
  frameShade: '#7A4F2A',
  surface: '#C99A66',
  darkFleck: '#A87743',
  lightFleck: '#E0B98A',
};

export const PAPERS = [
  { fill: '#FDEB8D', shade: '#E8CF62', pin: '#D2674D' },
  { fill: '#FAC9D1', shade: '#E8A5B2', pin: '#4C7D5A' },
  { fill: '#C6E6C9', shade: '#9FCBA5', pin: '#D2674D' },
  { fill: '#BFE3F2', shade: '#93C6DC', pin: '#E3AB3C' },
  { fill: '#FFD6AE', shade: '#EDB57F', pin: '#4F86B0' },
];

/** Returns the same element of `options` for the same `id`. */
export const selectById = (options, id) =>
  options[
    [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) %
      options.length
  ];
