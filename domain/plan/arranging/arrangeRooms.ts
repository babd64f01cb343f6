import type { Refusal } from '@/domain/plan/editing/planEdit';
import { type Footprint, getFootprint, isTranslationFree } from '@/domain/plan/footprints';
import { getBounds, getCenter, listCorners } from '@/domain/plan/geometry/bounds';
import { translatePlacement } from '@/domain/plan/geometry/transforms';
import { getVector, ORIGIN, roundPoint } from '@/domain/plan/geometry/vectors';
import { findContact, findSeparation, type PlacedRoom } from '@/domain/plan/placement';
import type { Placement } from '@/domain/plan/schema';
import type { Point } from '@/domain/primitives';

function getRoomFootprint({ plan, placement }: PlacedRoom): Footprint {
  return getFootprint(plan, placement);
}

function listOtherRooms(rooms: PlacedRoom[], roomIndex: number): PlacedRoom[] {
  return rooms.filter((_room, index) => index !== roomIndex);
}

function setPlacement(rooms: PlacedRoom[], roomIndex: number, placement: Placement): PlacedRoom[] {
  return rooms.map((room, index) => (index === roomIndex ? { ...room, placement } : room));
}

/** Moves a room by `translation`, and on to the nearest free position if it lands on another. */
export function moveRoom(rooms: PlacedRoom[], roomIndex: number, translation: Point): PlacedRoom[] {
  const placement = translatePlacement(rooms[roomIndex].placement, translation);
  const obstacles = listOtherRooms(rooms, roomIndex).map(getRoomFootprint);
  const separation = findSeparation(getFootprint(rooms[roomIndex].plan, placement), obstacles);
  return setPlacement(rooms, roomIndex, translatePlacement(placement, separation));
}

/** Turns a room 90° clockwise about its centre, then sets it against the nearest wall. */
export function rotateRoom(rooms: PlacedRoom[], roomIndex: number): PlacedRoom[] {
  const { plan, placement } = rooms[roomIndex];
  const getRoomCenter = (candidate: Placement): Point =>
    getCenter(getFootprint(plan, candidate).bounds);
  const rotated = { ...placement, rotationDeg: (placement.rotationDeg + 90) % 360 };
  const centered = translatePlacement(
    rotated,
    getVector(getRoomCenter(rotated), getRoomCenter(placement)),
  );
  const contact = findContact(
    getFootprint(plan, centered),
    listOtherRooms(rooms, roomIndex).map(getRoomFootprint),
  );
  return setPlacement(rooms, roomIndex, translatePlacement(centered, contact));
}

/** Returns the top left corner of a room, measured from that of the other rooms. */
export function getRoomPosition(rooms: PlacedRoom[], roomIndex: number): Point {
  const { left, top } = getRoomFootprint(rooms[roomIndex]).bounds;
  const origin = getBounds(
    listOtherRooms(rooms, roomIndex).flatMap((room) => listCorners(getRoomFootprint(room).bounds)),
  );
  return roundPoint({ x: left - origin.left, y: top - origin.top });
}

export function setRoomPosition(
  rooms: PlacedRoom[],
  roomIndex: number,
  position: Point,
): PlacedRoom[] | Refusal {
  const placement = translatePlacement(
    rooms[roomIndex].placement,
    getVector(getRoomPosition(rooms, roomIndex), position),
  );
  const footprint = getFootprint(rooms[roomIndex].plan, placement);
  const overlapped = listOtherRooms(rooms, roomIndex).find(
    (other) => !isTranslationFree(footprint, ORIGIN, [getRoomFootprint(other)]),
  );
  return overlapped
    ? { refusal: `This would overlap ${overlapped.room.name}` }
    : setPlacement(rooms, roomIndex, placement);
}
