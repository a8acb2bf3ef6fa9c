// Stored paths are relative to the documents directory, because iOS moves that
// directory when the app is updated or restored.

export const PROJECTS_DIRECTORY = 'projects';

export const getProjectDirectory = projectId =>
  `${PROJECTS_DIRECTORY}/${projectId}`;

export const getTrackFilePath = (projectId, trackId) =>
  `${getProjectDirectory(projectId)}/${trackId}.wav`;

/** A long track continues in `<filePath>.1`, `<filePath>.2` and so on. */
export const getSegmentPath = (filePath, segmentIndex) =>
  segmentIndex === 0 ? filePath : `${filePath}.${segmentIndex}`;

export const getPeaksPath = filePath => `${filePath}.peaks`;

export const getTemporaryPath = path => `${path}.tmp`;

export const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

export const toAbsolutePath = (fileSystem, relativePath) =>
  `${fileSystem.documentsDirectory}/${relativePath}`;
