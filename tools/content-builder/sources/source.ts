/** A file in a pinned package or, without `package`, relative to the project root. */
export interface Source {
  package?: string | undefined;
  /** `archive#inner` names a file inside a Qt resource, a zip file or a jigzo puzzle. */
  path: string;
}
