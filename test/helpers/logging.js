/** Hides the warnings that simulated failures log, for the enclosing test block. */
export const silenceWarnings = () => {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => warnSpy.mockRestore());
};
