export interface Haptics {
  playSnap(): void;
  playSuccess(): void;
}
