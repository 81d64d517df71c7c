export {buildPreview as default} from '../../dev/server/previewServer';
