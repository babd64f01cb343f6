import { z } from 'zod';

export const outsideAirSchema = z.object({
  temperatureC: z.number().nullable(),
  relativeHumidityPercent: z.number().nullable(),
});
export type OutsideAir = z.infer<typeof outsideAirSchema>;

export const roomAirSchema = outsideAirSchema.extend({
  /** The temperature of the coldest surface in the room. */
  surfaceTemperatureC: z.number().nullable(),
});
export type RoomAir = z.infer<typeof roomAirSchema>;
