import type { StubbedStore } from '../fakes/fakePlaces';

/** Positions in the server's bundled dataset, as "lat, lon". */
export const REAL_POSITIONS = {
  'Pharmacy: Apteekki Bulevardia': '60.16448, 24.93669',
  'Grocery: K-Supermarket Kaisaniemi': '60.17135, 24.94785',
  'Hardware: K-Rauta Express': '60.16877, 24.93806',
  'Bank: Handelsbanken': '60.16888, 24.94515',
  'Post office: Pääposti': '60.17174, 24.93854',
  'Several kinds of store': '60.17012, 24.94085',
  'At sea, no store': '60.15, 24.99',
};

export const STUBBED_STORES = {
  pharmacy: [
    { name: 'Corner Pharmacy', category: 'pharmacy', distanceM: 40 },
    { name: 'Green Market', category: 'grocery', distanceM: 65 },
    { name: 'Mill Hardware', category: 'hardware', distanceM: 90 },
  ],
  grocery: [
    { name: 'Green Market', category: 'grocery', distanceM: 30 },
    { name: 'Mill Hardware', category: 'hardware', distanceM: 80 },
  ],
  unnamedBank: [{ name: '', category: 'bank', distanceM: 15 }],
  none: [],
} satisfies Record<string, StubbedStore[]>;
