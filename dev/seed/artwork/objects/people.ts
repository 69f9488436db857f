import { colors, darkenColor } from '../drawing/colors';
import { drawGroundShadow, drawShaded, setOpacity } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  type Shape,
} from '../drawing/shapes';

export interface Person {
  skin: string;
  shirt: string;
  hairStyle: keyof typeof hairPaths;
}

export const skinTones = { light: '#F2C4A2', medium: '#D39A6E', tan: '#B0744C', dark: '#7D4C33' };

const hairPaths = {
  short: 'M-15-84C-22-112 22-112 15-84Z',
  long: 'M-21-56C-26-84-20-106 0-106S26-84 21-56Z',
  curly: 'M-14-72c-14-2-14-16-10-20c-4-14 8-22 14-19c6-7 16-5 20 0c10-2 18 8 14 19c6 8 0 20-10 20Z',
  bun: 'M-15-80Q-21-100-7-104C-14-122 14-122 7-104Q21-100 15-80Z',
};

/** A smiling person from the waist up, who raises a glass or rests both arms. */
export function drawGuest({ skin, shirt, hairStyle }: Person, isToasting: boolean): Shape {
  const face = [
    drawRect(-5, -74, 10, 17, darkenColor(skin, 0.12), 5),
    drawEllipse(0, -85, 14, 16.5, skin),
    drawPath('M-15-86C-18-108 18-108 15-86Q8-90 4-96Q-4-88-15-86', colors.ink),
    drawLine('M-8-84q2.5-3 5 0M3-84q2.5-3 5 0', colors.ink, 1.1),
    drawPath('M-5-78H5C4-72-4-72-5-78', colors.cream),
    setOpacity(0.4, mirrorShape(0, drawCircle(9, -79, 2.6, colors.pink))),
  ];
  const restingArm = [
    drawLine('M-31-20Q-30-4-8-4', skin, 9),
    drawLine('M-20-53Q-29-44-31-22', darkenColor(shirt, 0.08), 13),
  ];
  const raisedArm = [
    drawLine('M37-36L46-68', skin, 9),
    drawLine('M20-53L36-36', darkenColor(shirt, 0.08), 13),
    drawAt(47, -66, drawWineGlass()),
    drawCircle(46, -70, 5, skin),
  ];
  return [
    drawPath(hairPaths[hairStyle], colors.ink),
    drawShaded('M-23 0V-50Q-22-62 0-64Q22-62 23-50V0Z', shirt),
    face,
    isToasting ? [restingArm, raisedArm] : mirrorShape(0, restingArm),
  ];
}

function drawWineGlass(): Shape {
  return [
    setOpacity(0.8, drawPath('M-6-28H6C10-8-10-8-6-28', colors.cream)),
    drawPath('M-5.5-22h11C5-11-5-11-5.5-22', colors.pink),
    drawLine('M0-13V0M-4 0H4', colors.cream, 1.3),
  ];
}

function drawHeadFromBehind({ skin, hairStyle }: Person): Shape {
  return [
    drawRect(-5, -76, 10, 15, skin, 4),
    drawEllipse(0, -84, 16, 4, skin),
    drawEllipse(0, -87, 14, 15, colors.ink),
    drawPath(hairPaths[hairStyle], colors.ink),
  ];
}

/** A person who sits on the ground, seen from behind. */
export function drawSeatedPerson(person: Person): Shape {
  return [
    drawGroundShadow(0, 6, 56),
    drawRect(-36, -14, 72, 20, colors.navy, 10),
    mirrorShape(0, [
      drawLine('M29-34L39 4h5', person.skin, 8),
      drawLine('M19-54Q26-48 29-34', person.shirt, 12),
    ]),
    drawShaded('M-21-4L-23-50Q-22-62 0-65Q22-62 23-50L21-4Q0 2-21-4', person.shirt),
    drawHeadFromBehind(person),
  ];
}

/** A person who walks away from the viewer. */
export function drawHiker(person: Person, backpackColor: string): Shape {
  const torso = [
    drawLine('M-18-55L-29-30-28-10M18-55L30-34 42-30', person.shirt, 11),
    drawRect(-21, -64, 42, 66, person.shirt, 13),
    drawHeadFromBehind(person),
    drawShaded('M-18-8v-38c0-18 36-18 36 0v38q-18 6-36 0', backpackColor),
    drawRect(-11, -30, 22, 16, darkenColor(backpackColor), 4),
    drawRect(-23, -9, 46, 12, colors.linen, 6),
  ];
  return [
    drawGroundShadow(0, 2, 44),
    drawLine('M-10-70L-12-6M10-70l4 30-3 24', colors.navy, 16),
    drawLine('M-14-2h4M10-11h3', colors.walnut, 13),
    drawLine('M44-112L52 0', colors.walnut, 2.5),
    drawAt(0, -68, torso),
    drawCircle(45, -98, 5, person.skin),
  ];
}
