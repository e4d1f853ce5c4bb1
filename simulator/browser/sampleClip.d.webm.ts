/** The address of a drawn sunrise with a tone, which stands for every video and recording. */
declare const uri: string;
export default uri;
