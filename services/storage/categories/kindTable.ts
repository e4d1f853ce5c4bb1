import type { Category } from '@/types/storage';

interface KindEntry {
  category: Category;
  /** In lower case, with spaces between. Where one has several meanings, a phone's wins. */
  extensions: string;
}

/** What each file on a phone is. To add a type or an extension, change only this table. */
export const KINDS = {
  unknown: { category: 'other', extensions: '' },
  photo: {
    category: 'media',
    extensions: `jpg jpeg jpe jfif jif pjpeg png apng gif webp bmp dib wbmp tif tiff svg svgz ico
      heic heics heif heifs hif avif avifs avci jxl jxr jp2 jpf jpx j2k mpo jps insp
      tga pcx pbm pgm ppm pnm exr hdr qoi psd psb xcf kra ora clip
      dng raw cr2 cr3 crw nef nrw arw sr2 srf raf orf ori rw2 rwl pef ptx srw x3f 3fr fff iiq
      erf kdc dcr mef mos mrw gpr`,
  },
  video: {
    category: 'media',
    extensions: `mp4 m4v mp4v mpg4 mov qt 3gp 3gpp 3g2 3gpp2 mkv mk3d webm avi divx xvid wmv asf
      flv f4v mpg mpeg mpe m1v m2v mpv vob ts mts m2ts m2t tod ogv ogm rm rmvb mxf dv
      h264 264 h265 265 hevc mjpeg mjpg m4s insv lrv lrf 360 osv braw r3d mcraw amv wtv dav`,
  },
  audio: {
    category: 'media',
    extensions: `mp3 mp2 mpga m4a m4b m4p m4r aac adts ogg oga opus spx flac alac wav wave w64
      wma aif aiff aifc caf au snd amr awb 3ga qcp gsm silk slk ape wv tta tak mpc mka weba
      ac3 eac3 ec3 dts dsf dff aa aax aaxc ra mid midi kar rmi xmf mxmf imy rtttl ota
      xm s3m ncm qmc0 qmcflac mflac kgm m3u m3u8 pls`,
  },
  pdf: { category: 'documents', extensions: 'pdf' },
  writing: {
    category: 'documents',
    extensions: `doc docx docm dot dotx dotm rtf odt ott fodt odm odg odf sxw pages wps wpt wpd
      hwp hwpx xps oxps ofd pub vsd vsdx one onepkg sdoc sdocx snb spd enex goodnotes xmind gdoc`,
  },
  spreadsheet: {
    category: 'documents',
    extensions: 'xls xlsx xlsm xlsb xlt xltx xltm ods ots fods sxc numbers et cell csv tsv gsheet',
  },
  presentation: {
    category: 'documents',
    extensions: 'ppt pptx pptm pps ppsx ppsm pot potx potm odp otp fodp sxi key dps show gslides',
  },
  ebook: {
    category: 'documents',
    extensions:
      'epub kepub mobi prc azw azw3 azw4 kfx fb2 fb3 djvu djv chm lit cbz cbr cb7 cbt acsm',
  },
  text: {
    category: 'documents',
    extensions: `txt text md markdown rst org adoc tex bib log nfo html htm xhtml mht mhtml
      webarchive eml msg mbox vcf vcard ics vcs srt vtt ass ssa sub smi ttml lrc cue
      xml json jsonl yaml yml toml ini conf cfg css scss less js mjs cjs jsx tsx
      java kt py c h cc cpp cs go rs rb php lua sh sql`,
  },
  drawing: {
    category: 'documents',
    extensions: 'dwg dxf dwf ai eps cdr skp stl 3mf step stp blend fbx glb gltf usdz',
  },
  installer: { category: 'apps', extensions: 'apk apks xapk apkm' },
  archive: {
    category: 'other',
    extensions:
      'zip zipx z01 rar 7z 001 tar gz tgz bz bz2 tbz tbz2 xz txz zst lz lz4 lzma lzh cab arj alz egg',
  },
  backup: {
    category: 'other',
    extensions: `backup bak bkp bkup ab sbu smsbackup novabackup tachibk
      crypt crypt5 crypt7 crypt8 crypt9 crypt10 crypt11 crypt12 crypt14 crypt15`,
  },
  map: {
    category: 'other',
    extensions: 'obf mwm mbtiles pmtiles sqlitedb gemf rmap rd5 gpkg pbf osm hgt gpx kml kmz',
  },
  rom: {
    category: 'other',
    extensions: `nes fds sfc smc gb gbc gba nds 3ds cci cia cxi n64 z64 v64 gcm gcz rvz wbfs wad wua
      wux nsp nsz xci sms gg gen smd 32x pce ngp ngc wsc a26 cso pbp chd gdi cdi vpk`,
  },
  diskImage: {
    category: 'other',
    extensions: 'iso img dmg nrg mdf vhd vhdx vmdk vdi qcow qcow2 wim esd',
  },
  unfinished: {
    category: 'other',
    extensions:
      'crdownload part partial download downloading opdownload fdmdownload filepart aria2 !ut !qb',
  },
} satisfies Record<string, KindEntry>;
