import { colors, type Palette } from '../drawing/colors';
import {
  addShadow,
  drawGlow,
  drawGradient,
  drawGroundShadow,
  drawShaded,
  setOpacity,
} from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawRect,
  mirrorShape,
  repeatGrid,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { drawCup, drawPillow, drawTeapot } from '../objects/decor';
import { drawTable } from '../objects/furniture';
import { drawVase } from '../objects/plants';
import { fitView } from '../objects/room';

export function drawTatamiRoom({ primary, accent }: Palette, view: Shape): Shape {
  const paperScreen = [
    drawGradient('M0 56H156V326H0Z', colors.cream, colors.sun),
    repeatGrid(4, 6, (column, row) => drawLine(`M${column * 39} ${56 + row * 45}h39v45`, colors.wood, 2)),
    addShadow(drawRect(152, 56, 9, 272, colors.walnut)),
  ];
  const mats = [
    drawGradient('M0 326H640V480H0Z', '#C2B677', '#E3D79C'),
    setOpacity(
      0.12,
      repeatShape(30, (index) => drawLine(`M0 ${330 + index * 5}H640`, colors.walnut, 0.8)),
    ),
    drawLine('M156 328L50 480M484 328L590 480M0 384H640M320 328V384', '#6F7C50', 3.5),
  ];
  const futon = [
    drawGroundShadow(206, 424, 190),
    drawShaded('M130 340H310L336 414q2 14-12 14H72q-14 0-8-14Z', colors.cream),
    drawAt(218, 342, drawPillow(), 0.8),
    addShadow(drawShaded('M112 360Q210 350 318 360L338 412q0 10-14 10H74q-14 0-8-12Z', primary)),
    drawLine('M114 361Q210 351 316 361', colors.cream, 9),
    repeatGrid(9, 3, (column, row) =>
      drawLine(`M${114 - row * 14 + column * (22 + row * 2.4)} ${381 + row * 15}q8-10 16 0`, colors.sky, 1.3),
    ),
  ];
  const paperLantern = [
    drawLine('M0-120V0', colors.ink, 1.3),
    drawGlow(0, 0, 100),
    addShadow(drawCircle(0, 0, 38, colors.cream)),
    drawLine('M-26-27h52M-34-14h68M-37 0h74M-34 14h68M-26 27h52', colors.sand, 1),
  ];
  const teaSet = [
    drawTeapot(colors.forest),
    drawAt(-36, 2, drawCup(colors.cream)),
    drawAt(40, 2, drawCup(colors.cream)),
  ];
  return [
    drawAt(150, 56, fitView(view, 340, 270)),
    mats,
    mirrorShape(320, paperScreen),
    drawRect(0, 0, 640, 54, colors.sand),
    drawLine('M0 56H640M0 326H640', colors.walnut, 9),
    futon,
    drawAt(104, 130, paperLantern),
    drawAt(584, 352, drawVase(colors.navy), 1.7),
    drawAt(456, 398, drawTable(66, 32, teaSet)),
    addShadow(drawShaded('M506 408h64l22 22q-40 12-78 0Z', accent)),
  ];
}
