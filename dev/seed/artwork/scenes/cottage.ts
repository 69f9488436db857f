import { colors, darkenColor, type Palette } from '../drawing/colors';
import { addShadow, clipShape, drawGradient, drawGroundShadow, drawShaded } from '../drawing/effects';
import { drawAt, drawLine, drawRect, mirrorShape, repeatShape, type Shape } from '../drawing/shapes';
import { drawFrontDoor, drawShutteredWindow } from '../objects/facade';
import { drawMeadow, drawRidge, drawSky } from '../objects/landscape';
import { drawFoliage, drawTree } from '../objects/plants';

export function drawCottage({ wall, primary, accent }: Palette): Shape {
  const roof = [
    drawShaded('M400 120h26v60h-26Z', colors.walnut),
    addShadow(drawShaded('M106 240L206 146H434L534 240Z', colors.terracotta)),
    repeatShape(21, (index) =>
      drawLine(`M${210 + index * 11} 148L${120 + index * 20} 238`, darkenColor(colors.terracotta), 1.2),
    ),
    drawRect(102, 236, 436, 8, colors.cream, 2),
  ];
  const veranda = [
    mirrorShape(320, [
      drawLine('M128 244V364M262 244V364', colors.cream, 7),
      drawLine('M128 330H262M128 268l22-24M262 268l-22-24', colors.cream, 4),
      repeatShape(10, (index) => drawLine(`M${140 + index * 12} 330v34`, colors.cream, 2.4)),
    ]),
    drawRect(116, 362, 408, 14, colors.walnut),
    drawRect(272, 366, 96, 8, colors.linen),
    drawRect(264, 374, 112, 8, colors.sand),
  ];
  const walls = [
    drawGradient('M140 240H500V364H140Z', darkenColor(wall, 0.35), wall, wall),
    mirrorShape(320, drawAt(196, 292, drawShutteredWindow(primary), 0.85)),
    drawAt(320, 362, drawFrontDoor(primary), 0.82),
  ];
  const garden = [
    drawGradient('M0 340Q320 320 640 340V480H0Z', '#A9C070', colors.leaf),
    drawShaded('M280 380h80Q370 430 440 480H250Q290 430 280 380', colors.sand),
  ];
  return [
    drawSky(180, colors.azure, colors.peach, colors.coral),
    drawRidge('M0 250Q120 190 300 230T640 200', colors.sage),
    garden,
    drawAt(60, 356, drawTree(colors.leaf), 1.3),
    drawAt(570, 360, drawTree('#A586D6'), 1.55),
    drawGroundShadow(330, 378, 270),
    walls,
    roof,
    veranda,
    [110, 168, 224, 420, 478, 534].map((x, index) =>
      drawAt(x, 380, drawFoliage(colors.leaf, index % 2 === 0 ? accent : colors.cream), 0.58),
    ),
    clipShape('M0 390H262L236 480H0ZM400 390H640V480H456Z', drawMeadow(420, colors.forest, colors.cream)),
  ];
}
