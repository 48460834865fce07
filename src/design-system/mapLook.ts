import type { MapLineKind, MapMarkerKind } from '@pannier/domain';

import type { ColorName, Scheme } from './colors';

/** The base map is quiet, so that a route and its traffic are the only strong colours on it. */
export const baseMapColors = {
  light: {
    ground: '#EAF0F2',
    building: '#DBE4E7',
    buildingEdge: '#D0DBDF',
    grass: '#DCEEDC',
    park: '#CDE8CF',
    wood: '#C2E0C6',
    water: '#A9D6E8',
    street: '#FFFFFF',
    streetEdge: '#CEDADF',
    mainRoad: '#FEF3CF',
    mainRoadEdge: '#DCC995',
    cycleway: '#6FB094',
    rail: '#B4C3C9',
    streetName: '#45626C',
    placeName: '#566F79',
    waterName: '#1D617C',
    parkName: '#2B6642',
  },
  dark: {
    ground: '#0E1F27',
    building: '#172D37',
    buildingEdge: '#1D3743',
    grass: '#112B2A',
    park: '#13332E',
    wood: '#12302A',
    water: '#0B3A52',
    street: '#28434F',
    streetEdge: '#0E1F27',
    mainRoad: '#3F5E6C',
    mainRoadEdge: '#0E1F27',
    cycleway: '#3C7A66',
    rail: '#38505B',
    streetName: '#B9CFD7',
    placeName: '#93B0BB',
    waterName: '#7DBBD6',
    parkName: '#7FBF9C',
  },
} satisfies Record<Scheme, Record<string, string>>;

export interface LineLook {
  width: number;
  /** The line's colour, and the colour of its edge. */
  colors: Record<Scheme, [core: string, edge: string]>;
  dashed?: boolean;
}

export const LINE_EDGE_WIDTH = 1.5;

/** From the lowest line to the topmost. */
export const lineLooks: Record<MapLineKind, LineLook> = {
  alternative: {
    width: 6,
    colors: { light: ['#B3C7CF', '#708E99'], dark: ['#93A9B2', '#061217'] },
  },
  straight: {
    width: 5,
    colors: { light: ['#07506B', '#FFFFFF'], dark: ['#62C6E8', '#061217'] },
    dashed: true,
  },
  route: { width: 7, colors: { light: ['#1191C4', '#07506B'], dark: ['#62C6E8', '#04212C'] } },
  free: { width: 7, colors: { light: ['#2DB26E', '#1F6B45'], dark: ['#62C996', '#04212C'] } },
  slow: { width: 7, colors: { light: ['#FFB224', '#8A5A00'], dark: ['#EDBB52', '#04212C'] } },
  heavy: { width: 7, colors: { light: ['#E0392B', '#7A150D'], dark: ['#FF6B5E', '#04212C'] } },
  passed: { width: 7.5, colors: { light: ['#D5E0E4', '#B4C3C9'], dark: ['#38505B', '#28434F'] } },
};

export const LINE_KINDS = Object.keys(lineLooks) as MapLineKind[];

export type PinKind = Exclude<MapMarkerKind, 'rider' | 'callout'>;

/** Icons are Ionicons. */
export const pinLooks = {
  store: { icon: 'storefront', color: 'accent' },
  customer: { icon: 'home', color: 'ink' },
  emergency: { icon: 'warning', color: 'danger' },
} as const satisfies Record<PinKind, { icon: string; color: ColorName }>;

export const mapCamera = {
  /** Room for a pin between what is fitted and the edge of the view. */
  margin: { top: 56, right: 36, bottom: 32, left: 36 },
  followPitch: 45,
  /** How far down the clear part of the view the rider sits, so that most of it shows the road ahead. */
  followDrop: 0.72,
  /** Fixes come once a second. */
  glideMs: 1000,
} as const;

export const MAP_CREDIT = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
} as const;
