import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ShakerState {
  /** The offers drawn since the last reshuffle, oldest first. */
  drawnIds: string[];
  /** Null while a draw is due. */
  currentId: string | null;
  drawCount: number;
}

interface Draw {
  poolIds: readonly string[];
  /** From 0 up to, and excluding, 1. */
  randomFraction: number;
}

const initialState: ShakerState = {drawnIds: [], currentId: null, drawCount: 0};

export const shakerSlice = createSlice({
  name: 'shaker',
  initialState,
  reducers: {
    drawRequested(state) {
      state.currentId = null;
    },
    /** Draws without replacement. The first draw after a reshuffle differs from the previous one. */
    offerDrawn(
      state,
      {payload: {poolIds, randomFraction}}: PayloadAction<Draw>,
    ) {
      const drawnIds = new Set(state.drawnIds);
      let candidateIds = poolIds.filter(id => !drawnIds.has(id));
      if (candidateIds.length === 0) {
        const previousId = state.drawnIds.at(-1);
        candidateIds = poolIds.filter(
          id => id !== previousId || poolIds.length === 1,
        );
        state.drawnIds = [];
      }
      const offerId =
        candidateIds[Math.floor(randomFraction * candidateIds.length)];
      if (offerId !== undefined) {
        state.drawnIds.push(offerId);
        state.currentId = offerId;
        state.drawCount += 1;
      }
    },
  },
  selectors: {selectShaker: state => state},
});

export const {drawRequested, offerDrawn} = shakerSlice.actions;
export const {selectShaker} = shakerSlice.selectors;
