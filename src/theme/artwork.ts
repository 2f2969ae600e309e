import type { AvatarCharacter, Mood } from '@fernday/domain';
import type { ImageRequireSource } from 'react-native';

export const APP_ICON_IMAGE: ImageRequireSource = require('../../assets/images/app-icon.png');

export const AVATAR_IMAGES: Record<AvatarCharacter, ImageRequireSource> = {
  bear: require('../../assets/images/avatar-bear.png'),
  ghost: require('../../assets/images/avatar-ghost.png'),
  'black-cat': require('../../assets/images/avatar-black-cat.png'),
  marshmallow: require('../../assets/images/avatar-marshmallow.png'),
  slime: require('../../assets/images/avatar-slime.png'),
  fox: require('../../assets/images/avatar-fox.png'),
  frog: require('../../assets/images/avatar-frog.png'),
  penguin: require('../../assets/images/avatar-penguin.png'),
};

export const MOOD_IMAGES: Record<Mood, ImageRequireSource> = {
  happy: require('../../assets/images/mood-happy.png'),
  calm: require('../../assets/images/mood-calm.png'),
  loved: require('../../assets/images/mood-loved.png'),
  tired: require('../../assets/images/mood-tired.png'),
  sad: require('../../assets/images/mood-sad.png'),
  stressed: require('../../assets/images/mood-stressed.png'),
};

type SceneName = 'beach' | 'cat' | 'coffee' | 'lake' | 'sailboat' | 'tulips';

export const SCENE_IMAGES: Record<SceneName, ImageRequireSource> = {
  beach: require('../../assets/images/scene-beach.png'),
  cat: require('../../assets/images/scene-window-cat.png'),
  coffee: require('../../assets/images/scene-coffee.png'),
  lake: require('../../assets/images/scene-mountain-lake.png'),
  sailboat: require('../../assets/images/scene-sailboat.png'),
  tulips: require('../../assets/images/scene-tulips.png'),
};
