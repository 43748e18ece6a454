import type { songActions as english } from '../en/song-actions';
import type { Translation } from '../translation';

export const songActions: Translation<typeof english> = {
  open: '{{title}} 더보기',
  chooseFolders: '폴더 고르기',
  markSung: '이 노래 불렀어요',
  copy: '복사',
  copied: '복사했어요',
  saveTo: '{{name}}에 담기',
  savedIn: '{{name}}에 담음',
  saved: '‘{{title}}’ 노래를 {{name}}에 담았어요',
};
