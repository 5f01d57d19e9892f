/** One white pixel in each format, in base64. */
export const BLANK_IMAGES = {
  png: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==',
  jpg: '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVN//2Q==',
};

export const createFakeViewCapture = () => {
  const captures = [];
  let isFailing = false;

  return {
    captureView: async (view, options) => {
      if (isFailing) {
        throw new Error('Simulated failure of captureView.');
      }
      captures.push(options);
      return BLANK_IMAGES[options.format];
    },
    /** Returns the options of each capture so far. */
    getCaptures: () => [...captures],
    setFailing: nextIsFailing => {
      isFailing = nextIsFailing;
    },
  };
};
