export const songActions = {
  open: 'Actions for {{title}}',
  chooseFolders: 'Choose folders',
  markSung: 'I sang this',
  copy: 'Copy',
  copied: 'Copied',
  saveTo: 'Save to {{name}}',
  savedIn: 'In {{name}}',
  saved: 'Saved “{{title}}” to {{name}}',
};
