export type YouTubeHostProps = object;
