import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { ShareService } from '../services/ShareService';

export const shareService: ShareService = {
  async shareLink({ title, url }) {
    await Share.open({ title, subject: title, url, failOnCancel: false });
  },
  copyText: async text => Clipboard.setString(text),
  async saveFile({ name, mimeType, text }) {
    // On Android, react-native-fs parses the path as a URI and would write to another file.
    const fileName = name.replace(/[#%:?]/g, '_');
    await writeFile(`${CachesDirectoryPath}/${fileName}`, text, 'utf8');
    await Share.open({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  openUrl: url => Linking.openURL(url),
};
