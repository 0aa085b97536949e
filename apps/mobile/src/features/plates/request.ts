import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/** The set that the calculator is opened for. Weights are in kg. */
export type PlateRequest = {
  weightKg: number | null;
  gymId: string | null;
  exerciseId: string;
  /** The exercise's earlier sets that were on the bar, in order. */
  previousKg: readonly number[];
  onUseWeight(kg: number): void;
  onAddWarmups?(sets: { weight: number; reps: number }[]): void;
  onChangeGym?(gymId: string): void;
};

// Callbacks cannot travel in a route's address.
let waiting: PlateRequest | null = null;

export function openPlateCalculator(request: PlateRequest): void {
  waiting = request;
  router.navigate('/plates');
}

/** Null when the calculator was opened on its own. */
export function usePlateRequest(): PlateRequest | null {
  const [request] = useState(waiting);
  useEffect(() => {
    waiting = null;
  }, []);
  return request;
}
