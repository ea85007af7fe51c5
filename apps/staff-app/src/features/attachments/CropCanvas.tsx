import { brandColors, radius, spacing, targetSize } from '@chalkline/ui';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Rect, Svg } from 'react-native-svg';

import type { CropRect } from '../../adapters';
import {
  fitSize,
  moveCrop,
  resizeCrop,
  rotateSize,
  type Corner,
  type Offset,
  type Size,
} from './crop-geometry';
import type { ImageDraft } from './image-draft';

const HANDLE_SIZE = targetSize.small;
const HANDLE_DOT_SIZE = 20;
/** The fraction of the image by which a screen reader's swipe moves a corner. */
const ACCESSIBILITY_STEP = 0.05;
const CORNERS: readonly (Corner & { label: string })[] = [
  { label: 'Top left corner', isLeft: true, isTop: true },
  { label: 'Top right corner', isLeft: false, isTop: true },
  { label: 'Bottom left corner', isLeft: true, isTop: false },
  { label: 'Bottom right corner', isLeft: false, isTop: false },
];

interface CropCanvasProps {
  draft: ImageDraft;
  onChange(crop: CropRect): void;
}

/** The rotated image under a crop frame. The frame and its corners can be dragged. */
export function CropCanvas(props: CropCanvasProps): ReactNode {
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const margin = HANDLE_SIZE + spacing.xs;
  const imageSize = fitSize(rotateSize(props.draft.preview, props.draft.rotationDegrees), {
    width: Math.max(1, canvasSize.width - margin),
    height: Math.max(1, canvasSize.height - margin),
  });
  return (
    <View onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)} style={styles.canvas}>
      <Image
        source={{ uri: props.draft.preview.uri }}
        style={[
          styles.layer,
          rotateSize(imageSize, props.draft.rotationDegrees),
          { transform: [{ rotate: `${props.draft.rotationDegrees}deg` }] },
        ]}
      />
      <CropOverlay crop={props.draft.crop} imageSize={imageSize} />
      <CropControls {...props} imageSize={imageSize} />
    </View>
  );
}

function CropOverlay({ crop, imageSize }: { crop: CropRect; imageSize: Size }): ReactNode {
  const { x, y, width, height } = convertToPoints(crop, imageSize);
  const scrimPath = `M0 0H${imageSize.width}V${imageSize.height}H0Z M${x} ${y}h${width}v${height}H${x}Z`;
  const gridPath = [1 / 3, 2 / 3]
    .map(
      (fraction) =>
        `M${x + width * fraction} ${y}v${height} M${x} ${y + height * fraction}h${width}`,
    )
    .join(' ');
  return (
    <View style={styles.layer}>
      <Svg {...imageSize}>
        <Path d={scrimPath} fill={brandColors.imageScrim} fillRule="evenodd" />
        <Path d={gridPath} stroke={brandColors.onHero} strokeOpacity={0.55} />
        <Rect
          x={x}
          y={y}
          width={width}
          height={height}
          fill="none"
          stroke={brandColors.onHero}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

/** Extends half a handle beyond the image on each side, so that every handle lies inside it. */
function CropControls({
  draft: { crop, aspectPreset },
  imageSize,
  onChange,
}: CropCanvasProps & { imageSize: Size }): ReactNode {
  const { x, y, width, height } = convertToPoints(crop, imageSize);
  const frameStyle: ViewStyle = {
    left: x + HANDLE_SIZE / 2,
    top: y + HANDLE_SIZE / 2,
    width,
    height,
  };

  function moveCorner(initialCrop: CropRect, corner: Corner, offset: Offset): void {
    onChange(resizeCrop(initialCrop, corner, offset, aspectPreset !== 'free'));
  }

  function stepCorner(corner: Corner, actionName: string): void {
    const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    moveCorner(crop, corner, { x: corner.isLeft ? -step : step, y: corner.isTop ? -step : step });
  }

  return (
    <View
      style={[
        styles.layer,
        { width: imageSize.width + HANDLE_SIZE, height: imageSize.height + HANDLE_SIZE },
      ]}
    >
      <DragArea
        crop={crop}
        imageSize={imageSize}
        onDrag={(initialCrop, offset) => onChange(moveCrop(initialCrop, offset))}
        style={[styles.layer, frameStyle]}
      />
      {CORNERS.map((corner) => (
        <DragArea
          key={corner.label}
          crop={crop}
          imageSize={imageSize}
          onDrag={(initialCrop, offset) => moveCorner(initialCrop, corner, offset)}
          accessible
          role="slider"
          aria-label={corner.label}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => stepCorner(corner, nativeEvent.actionName)}
          style={[
            styles.handle,
            { left: corner.isLeft ? x : x + width, top: corner.isTop ? y : y + height },
          ]}
        >
          <View style={styles.handleDot} />
        </DragArea>
      ))}
    </View>
  );
}

interface DragAreaProps extends ViewProps {
  crop: CropRect;
  imageSize: Size;
  /** Receives the crop at the start of the drag and the total offset since then. */
  onDrag(initialCrop: CropRect, offset: Offset): void;
}

function DragArea({ crop, imageSize, onDrag, ...viewProps }: DragAreaProps): ReactNode {
  const [initialCrop, setInitialCrop] = useState<CropRect | null>(null);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => setInitialCrop(crop))
    .onUpdate(({ translationX, translationY }) =>
      onDrag(initialCrop ?? crop, {
        x: translationX / imageSize.width,
        y: translationY / imageSize.height,
      }),
    )
    .onFinalize(() => setInitialCrop(null));
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

function convertToPoints(crop: CropRect, { width, height }: Size): Offset & Size {
  return {
    x: crop.x * width,
    y: crop.y * height,
    width: crop.width * width,
    height: crop.height * height,
  };
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: brandColors.imageBackground,
  },
  layer: { position: 'absolute' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleDot: {
    width: HANDLE_DOT_SIZE,
    height: HANDLE_DOT_SIZE,
    borderWidth: 3,
    borderRadius: radius.full,
    borderColor: brandColors.onHero,
    backgroundColor: brandColors.accent,
  },
});
