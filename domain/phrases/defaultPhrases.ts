import { listKeys } from '@/domain/primitives';
import type { Phrase } from './schema';

const TEXTS_BY_CATEGORY = {
  finding: {
    tideMark: 'A tide mark with salt deposits runs along the base of the wall.',
    fallingProfile:
      'Readings are high at skirting level and fall with height, a pattern consistent with moisture rising from the ground.',
    highGround:
      'The outside ground is less than 150 mm below the damp-proof course, so soil moisture and rain splash can bypass it.',
    renderBridge: 'The render continues down to the ground and bridges the damp-proof course.',
    blownPlaster: 'The plaster is blown and sounds hollow, and the decoration is lifting.',
    chimneySalts:
      'The chimney breast has patchy staining, consistent with salts from past coal fires drawing moisture from the air.',
    leakingGutter: 'The gutter leaks or overflows, and the wall beneath it is stained.',
    erodedPointing: 'The pointing is eroded, and its open joints let rain into the wall.',
    windowSeal: 'The sealant around the window frame has failed, and the reveal is damp.',
    roofLeak: 'The ceiling is stained beneath slipped or missing roof coverings.',
    plumbingLeak:
      'The damp is confined to the area around the pipework, which suggests a plumbing leak.',
    mould: 'Black spot mould is growing on cold surfaces, in the corners and around the window.',
    windowCondensation:
      'There is condensation on the glazing, and water has collected on the sill.',
    noFan: 'The room has no working extractor fan.',
    weakFan: 'The extractor fan runs, but moves less air than the room needs.',
    blockedAirBricks:
      'The air bricks are blocked, which restricts ventilation beneath the timber floor.',
    softSkirting: 'The skirting board is soft, and damp enough for decay to continue.',
    noDamp: 'No sign of damp was found in the areas inspected.',
  },
  recommendation: {
    lowerGround:
      'Lower the outside ground to at least 150 mm below the damp-proof course, sloping away from the wall.',
    cutRender:
      'Cut the render back above the damp-proof course and finish it with a bell-cast drip.',
    repairGutters: 'Clear and repair the gutters and downpipes, then check them during heavy rain.',
    repoint: 'Rake out the defective joints and repoint them with a mortar that suits the masonry.',
    resealWindows: 'Remove the failed sealant and reseal around the window frames.',
    roofer: 'Have a roofer inspect and repair the roof coverings and flashings.',
    plumber: 'Have a plumber trace and repair the leak before any making good.',
    allowDrying:
      'Once the source of moisture has been removed, let the wall dry and take readings again before replastering.',
    replaster:
      'Remove the salt-contaminated plaster to 300 mm beyond the last sign of damage, and replaster with a salt-resistant system.',
    newCourse: 'Install a new damp-proof course in the walls marked on the plan.',
    fitFan:
      'Fit an extractor fan with a humidity sensor, ducted outside, and measure its airflow once it is installed.',
    treatMould:
      'Clean the mould off with a fungicidal wash, and redecorate when the surface is dry.',
    insulate: 'Insulate the cold surface to keep it well above the dew point.',
    clearAirBricks:
      'Clear the air bricks, and add more where needed to ventilate the whole floor void.',
    openFloor:
      'Lift the floorboards beside the damp wall so that the joist ends can be checked for decay.',
  },
  limitation: {
    nonInvasive:
      'The inspection was visual and non-invasive. No plaster, flooring or fittings were removed.',
    furniture: 'Furniture and stored items prevented access to some walls.',
    floorCoverings:
      'Fitted floor coverings were not lifted, so the floors beneath them were not inspected.',
    voids: 'The roof space and the floor voids were not entered.',
    groundLevel: 'The roof, chimneys and gutters were viewed from ground level only.',
    dryWeather: 'It was not raining, so the gutters and downpipes were not seen in use.',
    linedWalls:
      'Tiled and dry-lined walls hide the masonry behind them, which could not be tested.',
    noSamples: 'No samples were taken for laboratory analysis of moisture or salts.',
    spotReadings:
      'Air readings show the conditions at the time of the visit, and will vary with the weather and the heating.',
  },
};

/** The ids are fixed, so two devices that each ran setup hold one copy of each phrase after sync. */
export const DEFAULT_PHRASES: Phrase[] = listKeys(TEXTS_BY_CATEGORY).flatMap((category) =>
  Object.entries(TEXTS_BY_CATEGORY[category]).map(([name, text]) => ({
    id: `${category}-${name}`,
    category,
    text,
  })),
);
