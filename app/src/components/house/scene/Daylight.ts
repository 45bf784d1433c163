import {
  Color,
  DirectionalLight,
  Group,
  HemisphereLight,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  ShaderMaterial,
  SphereGeometry,
} from 'three';

import type { Direction } from '@sonnensoll/core/solar';

import type { ScenePalette } from '@/theme/scenePalettes';

import { toVector3 } from './orbit';

const SUN_RADIUS = 0.055;
const GLOW_RADIUS = 0.2;
const SUNLIGHT_INTENSITY = 2.3;
const DAY_SKYLIGHT_INTENSITY = 1.65;
const NIGHT_SKYLIGHT_INTENSITY = 0.6;
const SHADOW_MAP_SIZE = 1024;
const LIGHT_DISTANCE = 3;

/** A vertical gradient that fills the viewport. */
const createSky = (topColor: Color, bottomColor: Color): Mesh => {
  const sky = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({
      depthTest: false,
      uniforms: {
        topColor: { value: topColor },
        bottomColor: { value: bottomColor },
      },
      vertexShader: `
        varying float height;
        void main() {
          height = uv.y;
          gl_Position = vec4(position, 1.0);
        }`,
      fragmentShader: `
        uniform vec3 topColor;
        uniform vec3 bottomColor;
        varying float height;
        void main() {
          gl_FragColor = vec4(mix(bottomColor, topColor, height), 1.0);
          #include <colorspace_fragment>
        }`,
    }),
  );
  sky.frustumCulled = false;
  sky.renderOrder = -1;
  return sky;
};

/** A sphere inside a glow that fades towards its silhouette. */
const createSun = (color: string): Group =>
  new Group().add(
    new Mesh(new SphereGeometry(SUN_RADIUS), new MeshBasicMaterial({ color })),
    new Mesh(
      new SphereGeometry(GLOW_RADIUS),
      new ShaderMaterial({
        transparent: true,
        depthWrite: false,
        uniforms: { glowColor: { value: new Color(color) } },
        vertexShader: `
          varying vec3 viewNormal;
          varying vec3 viewPosition;
          void main() {
            viewNormal = normalMatrix * normal;
            viewPosition = (modelViewMatrix * vec4(position, 1.0)).xyz;
            gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
          }`,
        fragmentShader: `
          uniform vec3 glowColor;
          varying vec3 viewNormal;
          varying vec3 viewPosition;
          void main() {
            float cosine = dot(normalize(viewNormal), normalize(-viewPosition));
            gl_FragColor = vec4(glowColor, 0.7 * pow(max(cosine, 0.0), 8.0));
            #include <colorspace_fragment>
          }`,
      }),
    ),
  );

const createSunlight = (): DirectionalLight => {
  const light = new DirectionalLight();
  light.castShadow = true;
  light.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
  light.shadow.radius = 2.5;
  light.shadow.normalBias = 0.009;
  Object.assign(light.shadow.camera, {
    left: -1.1,
    right: 1.1,
    bottom: -1.1,
    top: 1.1,
    far: 2 * LIGHT_DISTANCE,
  });
  return light;
};

/** The sky, the sun and the light of both. */
export class Daylight extends Group {
  private readonly skyTopColor = new Color();
  private readonly skyBottomColor = new Color();
  private readonly sunlight = createSunlight();
  private readonly skylight: HemisphereLight;
  private readonly sun: Group;

  constructor(private readonly palette: ScenePalette) {
    super();
    this.sun = createSun(palette.sun);
    this.skylight = new HemisphereLight(
      palette.skylight,
      palette.reflectedLight,
    );
    this.skylight.position.set(0, 0, 1);
    this.add(
      createSky(this.skyTopColor, this.skyBottomColor),
      this.sun,
      this.sunlight,
      this.skylight,
    );
  }

  setSunDirection(direction: Direction): void {
    const { palette, sun, sunlight, skylight } = this;
    const dayFraction = MathUtils.smoothstep(direction.up, -0.14, 0.1);
    const highSunFraction = MathUtils.smoothstep(direction.up, 0, 0.25);

    sun.visible = direction.up > 0;
    sun.position.copy(toVector3(direction));
    sunlight.position.copy(sun.position).multiplyScalar(LIGHT_DISTANCE);
    sunlight.intensity =
      SUNLIGHT_INTENSITY * MathUtils.smoothstep(direction.up, 0, 0.06);
    sunlight.color
      .set(palette.lowSunlight)
      .lerp(new Color(palette.sunlight), highSunFraction);
    skylight.intensity = MathUtils.lerp(
      NIGHT_SKYLIGHT_INTENSITY,
      DAY_SKYLIGHT_INTENSITY,
      dayFraction,
    );
    this.skyTopColor
      .set(palette.nightSkyTop)
      .lerp(new Color(palette.daySkyTop), dayFraction);
    this.skyBottomColor
      .set(palette.nightSkyBottom)
      .lerp(new Color(palette.twilightSky), dayFraction)
      .lerp(new Color(palette.daySkyBottom), highSunFraction);
  }

  disposeShadowMap(): void {
    this.sunlight.dispose();
  }
}
