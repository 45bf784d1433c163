import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { BufferGeometry, Camera, Material } from 'three';
import { Mesh, MeshBasicMaterial, Scene, WebGLRenderer } from 'three';

import type { IsoDate } from '@sonnensoll/core/calendar';
import type { Coordinates } from '@sonnensoll/core/location';
import type { HouseModel } from '@sonnensoll/core/roofs';
import { computeSunDirection, computeSunPath } from '@sonnensoll/core/solar';

import type { ScenePalette } from '@/theme/scenePalettes';

import { createBuildings } from './buildings';
import { Daylight } from './Daylight';
import { createGround } from './ground';
import { createArcGeometry } from './sunArc';

export interface SceneContent {
  model: HouseModel;
  location: Coordinates;
  palette: ScenePalette;
  referenceArcs: { date: IsoDate; color: string }[];
}

export interface Frame {
  camera: Camera;
  date: IsoDate;
  timestampMs: number;
}

const ARC_RADIUS = 0.009;
const REFERENCE_ARC_RADIUS = 0.004;

/** expo-gl has no canvas. These are the members that three uses of one. */
const createCanvasAdapter = (
  gl: ExpoWebGLRenderingContext,
): HTMLCanvasElement =>
  ({
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  }) as unknown as HTMLCanvasElement;

/**
 * Draws single frames on request. It uses no image textures and no multisampled
 * render targets, because expo-gl has neither DOM images nor
 * `renderbufferStorageMultisample`.
 */
export class HouseRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly daylight: Daylight;
  private readonly arc: Mesh;
  private readonly location: Coordinates;
  private arcDate?: IsoDate;

  /** Throws if `gl` is not a WebGL 2 context. */
  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    { model, location, palette, referenceArcs }: SceneContent,
  ) {
    this.renderer = new WebGLRenderer({
      canvas: createCanvasAdapter(gl),
      context: gl,
    });
    this.renderer.shadowMap.enabled = true;
    this.location = location;
    this.daylight = new Daylight(palette);
    this.arc = new Mesh(
      undefined,
      new MeshBasicMaterial({ color: palette.sunPath }),
    );
    this.scene.add(
      this.daylight,
      this.arc,
      createGround(palette),
      createBuildings(model, palette),
      ...referenceArcs.map(
        ({ date, color }) =>
          new Mesh(
            createArcGeometry(date, location, REFERENCE_ARC_RADIUS),
            new MeshBasicMaterial({ color }),
          ),
      ),
    );
  }

  renderFrame({ camera, date, timestampMs }: Frame): void {
    if (date !== this.arcDate) {
      this.arc.geometry.dispose();
      this.arc.geometry = createArcGeometry(date, this.location, ARC_RADIUS);
      this.arcDate = date;
    }
    this.daylight.setSunDirection(
      computeSunDirection(
        computeSunPath(timestampMs, this.location),
        timestampMs,
      ),
    );
    this.renderer.render(this.scene, camera);
    this.gl.endFrameEXP();
  }

  dispose(): void {
    this.scene.traverse(object => {
      if (object instanceof Mesh) {
        const { geometry, material } = object as Mesh<BufferGeometry, Material>;
        geometry.dispose();
        material.dispose();
      }
    });
    this.daylight.disposeShadowMap();
    this.renderer.dispose();
  }
}
