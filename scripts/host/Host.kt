package app.storagecleaner.host

import app.storagecleaner.bench.walkLikeBaseline
import app.storagecleaner.engine.Engine
import app.storagecleaner.engine.errorCodeOf
import java.io.ByteArrayOutputStream
import java.io.DataInputStream
import java.io.DataOutputStream
import java.io.EOFException
import java.io.FileDescriptor
import java.io.FileOutputStream
import java.util.concurrent.Executors
import kotlin.system.exitProcess

// Serves the engine over stdio. A request is [call, method, arguments...], and a reply is its
// length, then [call, error code or null, result].

private val engine = Engine()
private val replies = DataOutputStream(FileOutputStream(FileDescriptor.out).buffered())

private fun texts(value: Any?): List<String> = (value as List<*>).map { it as String }

private fun dispatch(method: String, args: List<*>): Any? {
  fun text(position: Int) = args[position] as String
  fun number(position: Int) = args[position] as Double
  val first by lazy { text(0) }
  return when (method) {
    "startWalk" -> engine.startWalk(first, text(1), number(2).toInt(), texts(args[3]))
    "nextBatch" -> engine.nextBatch(first)
    "cancel" -> engine.cancel(first)
    "hashFiles" -> engine.hashFiles(first, texts(args[1]))
    "compareFiles" -> engine.compareFiles(first, (args[1] as List<*>).map(::texts))
    "inspectFiles" -> engine.inspectFiles(texts(args[0]))
    "inspectFolders" -> engine.inspectFolders(texts(args[0]))
    "isWritable" -> engine.isWritable(first)
    "unlinkFiles" -> engine.unlinkFiles(first, texts(args[1]), args[2] as ByteArray)
    "removeEmptyFolder" -> engine.removeEmptyFolder(first)
    "renameFiles" -> engine.renameFiles(first, texts(args[1]), args[2] as ByteArray, texts(args[3]))
    "makeFolder" -> engine.makeFolder(first)
    "copyRange" -> engine.copyRange(first, text(1), text(2), number(3), number(4))
    "compareRange" -> engine.compareRange(first, text(1), text(2), number(3), number(4))
    "syncPath" -> engine.syncPath(first)
    "setModifiedTime" -> engine.setModifiedTime(first, number(1))
    "openForOverwrite" -> engine.openForOverwrite(first, text(1))
    "writeAt" -> engine.writeAt(first, number(1), args[2] as ByteArray)
    "syncFile" -> engine.syncFile(first)
    "closeFile" -> engine.closeFile(first)
    "getStats" -> engine.getStats(first)
    "walkLikeBaseline" -> walkLikeBaseline(first)
    else -> error("Unknown method $method")
  }
}

private fun answer(request: List<*>) {
  val reply = try {
    listOf(request[0], null, dispatch(request[1] as String, request.drop(2)))
  } catch (error: Throwable) {
    listOf(request[0], errorCodeOf(error), error.toString())
  }
  val frame = ByteArrayOutputStream().also { DataOutputStream(it).writeValue(reply) }
  synchronized(replies) {
    replies.writeInt(frame.size())
    frame.writeTo(replies)
    replies.flush()
  }
}

fun main() {
  val requests = DataInputStream(System.`in`)
  val threads = Executors.newCachedThreadPool()
  try {
    while (true) {
      val request = requests.readValue() as List<*>
      // As on the phone, a cancel takes effect before any later call.
      if (request[1] == "cancel") answer(request) else threads.execute { answer(request) }
    }
  } catch (_: EOFException) {
    exitProcess(0)
  }
}
