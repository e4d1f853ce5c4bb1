package app.storagecleaner.host

import java.io.DataInputStream
import java.io.DataOutputStream

// Tagged values, as wire.ts writes and reads them.

private fun DataInputStream.readBlock() = ByteArray(readInt()).also(::readFully)

private fun DataOutputStream.writeBlock(tag: Char, bytes: ByteArray) {
  write(tag.code)
  writeInt(bytes.size)
  write(bytes)
}

fun DataInputStream.readValue(): Any? = when (val tag = readByte().toInt().toChar()) {
  'n' -> null
  'b' -> readBoolean()
  'd' -> readDouble()
  's' -> String(readBlock())
  'y' -> readBlock()
  'l' -> List(readInt()) { readValue() }
  else -> error("Unknown tag $tag")
}

fun DataOutputStream.writeValue(value: Any?) {
  when (value) {
    null, Unit -> write('n'.code)

    is Boolean -> {
      write('b'.code)
      writeBoolean(value)
    }

    is Double -> {
      write('d'.code)
      writeDouble(value)
    }

    is String -> writeBlock('s', value.toByteArray())

    is ByteArray -> writeBlock('y', value)

    is List<*> -> {
      write('l'.code)
      writeInt(value.size)
      value.forEach(::writeValue)
    }

    is Map<*, *> -> {
      write('m'.code)
      writeInt(value.size)
      for ((key, item) in value) {
        writeValue(key)
        writeValue(item)
      }
    }

    else -> error("Cannot send ${value.javaClass}")
  }
}
