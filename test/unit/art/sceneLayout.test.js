import { computeSceneLayout } from '../../../components/art/rooms/sceneLayout';

const BOXES = [
  [280, 200],
  [390, 200],
  [280, 440],
  [350, 300],
  [350, 350],
  [390, 440],
];

describe.each(BOXES)('computeSceneLayout at %i x %i', (width, height) => {
  const layout = computeSceneLayout({
    width,
    height,
    companionTopY: 52,
    hasWall: true,
  });

  test('keeps the aspect ratio of the box', () => {
    const [, , viewWidth, viewHeight] = layout.viewBox.split(' ').map(Number);
    expect(viewWidth / viewHeight).toBeCloseTo(width / height);
  });

  test.each(['companionFrame', 'wallFrame', 'speechFrame'])(
    'keeps %s inside the box',
    frameName => {
      const frame = layout[frameName];
      expect(frame.left).toBeGreaterThanOrEqual(0);
      expect(frame.top).toBeGreaterThanOrEqual(0);
      expect(frame.left + frame.width).toBeLessThanOrEqual(width);
      expect(frame.top + frame.height).toBeLessThanOrEqual(height);
    },
  );

  test('points the speech bubble at the centre of the companion', () => {
    const { companionFrame, speechFrame, speechPointerX } = layout;
    expect(speechFrame.left + speechPointerX).toBeCloseTo(
      companionFrame.left + companionFrame.width / 2,
    );
  });
});

test('a short scene keeps the speech bubble left of the wall slot', () => {
  const { speechFrame, wallFrame } = computeSceneLayout({
    width: 280,
    height: 200,
    companionTopY: 52,
    hasWall: true,
  });
  expect(speechFrame.left + speechFrame.width).toBeLessThan(wallFrame.left);
});
