export interface SourceDirectories {
  /** The node_modules directory that holds the npm packages. */
  npm: string;
  /** The directory that holds the Python modules `wordfreq` and `spellchecker`. */
  conda: string;
  /** The directory that the Debian packages were extracted into. */
  debian: string;
  /** Holds the results of Hunspell and Tesseract between builds. */
  cache: string;
}
