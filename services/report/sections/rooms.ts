import { chunk, partition } from 'es-toolkit';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import type { Document, Room } from '@/domain/document/schema';
import { formatStorey } from '@/domain/format/storey';
import { joinParts } from '@/domain/format/text';
import { listReadingLocations, type ReadingLocation } from '@/domain/moisture/locations';
import type { Photo } from '@/domain/photos/schema';
import { describePlan } from '@/domain/plan/labels';
import { listSectionDefects, renderDefect, type NumberedDefect } from './defects';
import { renderProfile, renderReadingTable } from './readings';
import { renderRoomAir } from './roomAir';
import { renderRoomPlan } from './roomPlan';
import { html, type Html } from '../html/html';
import { renderPhotoGrid } from '../html/photos';
import { preventPageBreaks, renderSection, renderSubheading, type Blocks } from '../html/section';

const CARDS_PER_ROW = 3;
const CARD_PLAN_SIZE_PX = { width: 212, height: 180 };
const PLAN_SIZE_PX = { width: 264, height: 220 };

/** Under a longer table, the air figures no longer fit beside the plan. */
const MAX_LOCATION_COUNT_ABOVE_AIR = 3;

interface RoomEvidence {
  room: Room;
  locations: ReadingLocation[];
  defects: NumberedDefect[];
  photos: Photo[];
}

function describeRoom({ storey, plan }: Room): string {
  return joinParts([formatStorey(storey), !!plan?.walls.length && describePlan(plan)], ' · ');
}

function hasEvidence({ room, locations, defects, photos }: RoomEvidence): boolean {
  return locations.length + defects.length + photos.length > 0 || hasAirMeasurement(room.air);
}

function renderRoom(
  { room, locations, defects, photos }: RoomEvidence,
  document: Document,
): Blocks {
  const plan = renderRoomPlan(room, document, PLAN_SIZE_PX);
  const [firstTable = null, ...otherTables] = renderReadingTable(locations, document.equipment);

  const isAirBesidePlan = plan !== null && locations.length <= MAX_LOCATION_COUNT_ABOVE_AIR;
  const air = renderRoomAir(room.air, document.outsideAir, isAirBesidePlan ? 'narrow' : 'wide');

  return renderSection(
    room.name,
    [
      plan
        ? html`<div class="columns">
            ${plan}
            <div>${firstTable}${isAirBesidePlan && air}</div>
          </div>`
        : firstTable,
      otherTables,
      !isAirBesidePlan && air,
      defects.map((defect) => renderDefect(defect, document)),
      locations.map((location) => renderProfile(location, room.name, document.equipment)),
      renderPhotoGrid(photos, document.coverPhotoId),
    ],
    describeRoom(room),
  );
}

function renderRoomCard(room: Room, document: Document): Html {
  return html`<div>
    ${renderSubheading(room.name)}
    <small>${describeRoom(room)}</small>
    ${renderRoomPlan(room, document, CARD_PLAN_SIZE_PX)}
  </div>`;
}

/** A room with evidence has a section of its own. The others share one. */
export function renderRooms(document: Document): Blocks {
  const locations = listReadingLocations(document);
  const defects = listSectionDefects(document, 'rooms');
  const evidence = document.rooms.map((room) => ({
    room,
    locations: locations.filter(({ roomId }) => roomId === room.id),
    defects: defects.filter(({ roomId }) => roomId === room.id),
    photos: document.photos.filter(
      ({ roomId, defectId }) => roomId === room.id && defectId === null,
    ),
  }));
  const [detailedRooms, otherRooms] = partition(evidence, hasEvidence);
  const cards = otherRooms.map(({ room }) => renderRoomCard(room, document));

  return [
    detailedRooms.map((roomEvidence) => renderRoom(roomEvidence, document)),
    renderSection(
      detailedRooms.length > 0 ? 'Other rooms' : 'Rooms',
      chunk(cards, CARDS_PER_ROW).map((row) =>
        preventPageBreaks(html`<div class="cards">${row}</div>`),
      ),
    ),
  ];
}
